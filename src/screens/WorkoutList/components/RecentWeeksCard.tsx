import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import MeasurementText from '@/components/common/MeasurementText';
import Touchable from '@/components/common/Touchable';
import SportBar from '@/components/SportBar';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import { RECENT_WEEK_COUNT, sumRecentWeeks } from '@/history/totals/recentWeeks';
import { useNowMs } from '@/hooks/useNowMs';
import type { StackNavigation } from '@/navigation/routeParams';
import { formatTotalTime, listTotalTimeParts } from '@/presentation/format/durationFormat';
import { buildSportChart } from '@/presentation/history/sportChart';
import { sumBy } from '@/utils/collections';
import CheckNotice from './CheckNotice';

const CHART_HEIGHT = 64;
const CAPTION = `Last ${RECENT_WEEK_COUNT} weeks`;

interface RecentWeeksCardProps {
  workouts: readonly IndexedWorkout[];
}

/** The time of each recent week by sport. It opens History. */
const RecentWeeksCard: React.FC<RecentWeeksCardProps> = ({ workouts }) => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const weeks = sumRecentWeeks(workouts, format, useNowMs());
  const totalSec = sumBy(weeks, ({ durationSec }) => durationSec);

  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={`See history. ${CAPTION}: ${formatTotalTime(totalSec, format)}`}
        onPress={() => navigation.navigate('History')}
        style={styles.summary}
      >
        <View>
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {CAPTION}
          </AppText>
          <MeasurementText measurement={listTotalTimeParts(totalSec, format)} variant="total" />
          <View style={styles.link}>
            <AppText variant="action" color="accent" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              See history
            </AppText>
            <ChevronRight size={14} strokeWidth={2.5} color={colors.accent} />
          </View>
        </View>
        <View style={styles.chart}>
          {buildSportChart(weeks).bars.map((segments, weekIndex) => (
            <SportBar key={weekIndex} segments={segments} chartHeight={CHART_HEIGHT} />
          ))}
        </View>
      </Touchable>
      <CheckNotice />
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
    padding: SPACE_SCALE.md,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  chart: { flex: 1, height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
});

export default React.memo(RecentWeeksCard);
