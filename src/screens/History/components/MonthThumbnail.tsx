import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { Period } from '@/history/totals/period';
import { listCalendarDays, type HistoryOverview } from '@/presentation/history/calendarDays';
import { formatPeriod, formatShortMonth } from '@/presentation/history/periodTexts';
import type { Sport } from '@/presentation/history/sportChart';
import { listThumbnailStrokes } from '@/presentation/history/thumbnailStrokes';

interface MonthThumbnailProps {
  month: Period;
  overview: HistoryOverview;
  /** The legend of the year's chart, whose colors the dots use. */
  sports: readonly Sport[];
  onOpen: (month: Period) => void;
}

/** A month's calendar with one dot for each day. */
const MonthThumbnail: React.FC<MonthThumbnailProps> = ({ month, overview, sports, onOpen }) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const weeks = listCalendarDays(month, overview, format.firstWeekday);
  return (
    <Touchable
      aria-label={`Calendar of ${formatPeriod(month, format)}`}
      onPress={() => onOpen(month)}
      style={styles.thumbnail}
    >
      <AppText
        variant="badge"
        color={overview.today.startsWith(month) ? 'accent' : 'text'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {formatShortMonth(month)}
      </AppText>
      <View style={styles.dots}>
        <Svg width="100%" height="100%" viewBox="-5 -5 70 60">
          {listThumbnailStrokes(weeks, sports).map(({ color, width, path }, index) => (
            <Path
              key={index}
              d={path}
              stroke={colors[color]}
              strokeWidth={width}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: '25%', padding: SPACE_SCALE.sm, paddingBottom: 0, gap: SPACE_SCALE.xs },
  dots: { aspectRatio: 7 / 6 },
});

export default MonthThumbnail;
