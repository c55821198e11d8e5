import React from 'react';
import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import AppText from '@/components/common/AppText';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { SECONDARY_KINDS, STAT_NAMES } from '@/editor/form/fields';
import type { FormView } from '@/presentation/editor/describeForm';
import { joinWithDots } from '@/presentation/format/textFormat';
import { METRIC_APPEARANCE } from '@/presentation/metricAppearance';
import type { ActivityType } from '@/workout/model/activity';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { useInputWidth } from '../hooks/useInputWidth';
import { useShownKinds } from '../hooks/useShownKinds';
import InputRow from './InputRow';
import StatsRow from './StatsRow';
import UnstorableNote from './UnstorableNote';

interface MetricsSectionProps {
  fields: FormView['fields'];
  activityType: ActivityType;
}

const MetricsSection: React.FC<MetricsSectionProps> = ({ fields, activityType }) => {
  const { colors } = useTheme();
  const { shownKinds, foldedKinds, showAll } = useShownKinds(SECONDARY_KINDS, fields);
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
        {shownKinds.map((kind) => {
          if (!isSeriesKind(kind))
            return fields[kind] && <InputRow key={kind} {...fields[kind]} iconKind={kind} />;
          const avg = fields[`${kind}.avg`];
          const max = fields[`${kind}.max`];
          return avg && max && <StatsRow key={kind} kind={kind} avg={avg} max={max} />;
        })}
        {foldedKinds.length > 0 && (
          <ListRow
            label="Add more"
            description={joinWithDots(foldedKinds.map((kind) => METRIC_APPEARANCE[kind].label))}
            accessibilityLabel="Add more metrics"
            leading={<Plus size={20} color={colors.accent} />}
            trailing={null}
            onPress={showAll}
          />
        )}
      </RowGroup>
      {foldedKinds.length === 0 && <UnstorableNote activityType={activityType} />}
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

export default MetricsSection;
