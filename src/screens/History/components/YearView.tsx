import React from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import { listMonths, type Period } from '@/history/totals/period';
import type { HistoryOverview } from '@/presentation/history/calendarDays';
import { formatShortMonth } from '@/presentation/history/periodTexts';
import { buildSportChart } from '@/presentation/history/sportChart';
import ChartCard from './ChartCard';
import MonthThumbnail from './MonthThumbnail';

interface YearViewProps {
  year: Period;
  overview: HistoryOverview;
  onOpenMonth: (month: Period) => void;
}

const YearView: React.FC<YearViewProps> = ({ year, overview, onOpenMonth }) => {
  const months = listMonths(year);
  const bars = months.map((month) => ({
    period: month,
    label: formatShortMonth(month)[0],
    totals: overview.getTotals(month),
  }));
  const { sports } = buildSportChart([overview.getTotals(year)]);
  const startedMonths = months.filter(
    (month, index) => month <= overview.today || bars[index].totals.workoutCount > 0,
  );
  return (
    <>
      <ChartCard period={year} bars={bars} overview={overview} onOpenMonth={onOpenMonth} />
      {startedMonths.length > 0 && (
        <Card style={styles.thumbnails}>
          {startedMonths.map((month, index) => (
            <MonthThumbnail
              key={index}
              month={month}
              overview={overview}
              sports={sports}
              onOpen={onOpenMonth}
            />
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  thumbnails: { padding: SPACE_SCALE.sm, flexDirection: 'row', flexWrap: 'wrap' },
});

export default YearView;
