import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import MeasurementText from '@/components/common/MeasurementText';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { isGapInPeriod } from '@/history/gaps/findGaps';
import type { Period } from '@/history/totals/period';
import { formatCount } from '@/presentation/format/textFormat';
import type { HistoryOverview } from '@/presentation/history/calendarDays';
import { listTotalTimeParts } from '@/presentation/format/durationFormat';
import GapLinks from './GapLinks';
import PeriodChart, { type PeriodBar } from './PeriodChart';

interface ChartCardProps {
  period: Period;
  bars: readonly PeriodBar[];
  overview: HistoryOverview;
  onOpenMonth: (month: Period) => void;
}

/** The totals, the bars and the gaps of a year or of all time. */
const ChartCard: React.FC<ChartCardProps> = ({ period, bars, overview, onOpenMonth }) => {
  const format = useDisplayFormat();
  const { workoutCount, durationSec } = overview.getTotals(period);
  return (
    <Card isPadded={false}>
      <View style={styles.body}>
        <View accessible>
          <AppText
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatCount(workoutCount, 'workout', format)}
          </AppText>
          <MeasurementText measurement={listTotalTimeParts(durationSec, format)} variant="total" />
        </View>
        <PeriodChart bars={bars} />
      </View>
      <GapLinks
        gaps={overview.gaps.filter((gap) => isGapInPeriod(gap, period))}
        onOpenMonth={onOpenMonth}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  body: { padding: SPACE_SCALE.lg, gap: SPACE_SCALE.sm },
});

export default ChartCard;
