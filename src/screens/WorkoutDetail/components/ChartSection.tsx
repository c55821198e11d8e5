import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import SectionHeading from '@/components/common/SectionHeading';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatAxisPosition, type ChartPosition } from '@/presentation/charts/chartAxis';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import { useCursorDispatch, useCursorState } from '../hooks/ChartCursorContext';
import CursorChart from './CursorChart';
import HeadingButton from './HeadingButton';

interface ChartSectionProps {
  analysis: WorkoutAnalysis;
}

const ClearCursorButton: React.FC = () => {
  const { index } = useCursorState();
  const dispatch = useCursorDispatch();
  if (index === null) return null;
  return <HeadingButton label="Show averages" onPress={() => dispatch({ type: 'clear' })} />;
};

const ChartSection: React.FC<ChartSectionProps> = ({ analysis }) => {
  const format = useDisplayFormat();
  const { record, axis, metricCharts } = analysis;
  const formatPosition = (position: ChartPosition): string =>
    formatAxisPosition(position, axis.kind, record.content, format);

  if (metricCharts.length === 0) return null;
  return (
    <>
      <SectionHeading title="Charts" trailing={<ClearCursorButton />} />
      {metricCharts.map((chart) => (
        <Card key={chart.label} style={styles.card}>
          <CursorChart
            chart={chart}
            axis={axis}
            title={
              <AppText
                variant="rowTitle"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              >
                {chart.label}
              </AppText>
            }
            accessibilityLabel={`${chart.label} chart`}
            plotHeight={88}
            formatPosition={formatPosition}
          />
        </Card>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE_SCALE.md },
});

export default ChartSection;
