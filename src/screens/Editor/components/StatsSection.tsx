import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import { SPACE_SCALE } from '@/constants/theme';
import { STAT_NAMES } from '@/editor/form/fields';
import type { FormView } from '@/presentation/editor/describeForm';
import { SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import { useInputWidth } from '../hooks/useInputWidth';
import StatsRow from './StatsRow';

interface StatsSectionProps {
  fields: FormView['fields'];
}

const StatsSection: React.FC<StatsSectionProps> = ({ fields }) => {
  const width = useInputWidth('paired');
  const columnTitles = (
    <View aria-hidden style={styles.columns}>
      {STAT_NAMES.map((statName) => (
        <AppText
          key={statName}
          variant="caption"
          color="secondary"
          style={[styles.column, { width }]}
        >
          {statName}
        </AppText>
      ))}
    </View>
  );

  return (
    <>
      <SectionHeading title="Metrics" trailing={columnTitles} />
      <RowGroup>
        {SERIES_METRIC_KINDS.map((kind) => {
          const avg = fields[`${kind}.avg`];
          const max = fields[`${kind}.max`];
          return avg && max && <StatsRow key={kind} kind={kind} avg={avg} max={max} />;
        })}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: SPACE_SCALE.sm,
    marginLeft: 'auto',
    marginRight: SPACE_SCALE.lg,
  },
  column: { textAlign: 'center' },
});

export default StatsSection;
