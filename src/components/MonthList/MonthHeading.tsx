import { format as formatWithPattern } from 'date-fns/format';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { formatHoursAndMinutes } from '@/presentation/format/durationFormat';
import AppText from '../common/AppText';
import Button from '../common/Button';

interface MonthHeadingProps {
  year: number;
  monthIndex: number;
  durationSec: number;
  /** Shows "Select". */
  onSelect?: () => void;
}

const MonthHeading: React.FC<MonthHeadingProps> = ({ year, monthIndex, durationSec, onSelect }) => {
  const isThisYear = year === new Date(useNowMs()).getFullYear();
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section">
          {formatWithPattern(new Date(year, monthIndex), isThisYear ? 'MMMM' : 'MMMM yyyy')}
        </AppText>
        <AppText variant="small" color="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {formatHoursAndMinutes(durationSec)}
        </AppText>
      </View>
      {onSelect && <Button label="Select" variant="link" onPress={onSelect} />}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE_SCALE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
  },
  texts: {
    flex: 1,
    paddingVertical: SPACE_SCALE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE_SCALE.sm,
  },
});

export default React.memo(MonthHeading);
