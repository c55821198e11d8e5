import type React from 'react';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import ValueInput from '@/components/common/ValueInput';
import MetricIcon from '@/components/MetricIcon';
import { useDisplayFormat } from '@/context/SettingsContext';
import { getFieldUnitLabel } from '@/editor/form/fields';
import { formatFieldValue } from '@/editor/form/fieldText';
import { getPartName } from '@/presentation/format/textFormat';
import { METRIC_APPEARANCE } from '@/presentation/metricAppearance';
import { describeEstimatedTotals } from '@/presentation/repair/partTotals';
import type { RangePreview } from '@/presentation/repair/rangePreview';
import type { TimeRange } from '@/types/time';
import type { UndividedTotalRule } from '@/workout/series/rangeTotals';
import FieldRow from '../../components/FieldRow';
import { useInputWidth } from '../../hooks/useInputWidth';
import type { TypedTotals } from './useTypedTotals';

interface PartTotalFieldsProps {
  title: string;
  preview: RangePreview;
  range: TimeRange;
  rule: UndividedTotalRule;
  typedTotals: TypedTotals;
}

/** Fields for the totals of `range` that the recording cannot give. Each shows its estimate while empty. */
const PartTotalFields: React.FC<PartTotalFieldsProps> = ({
  title,
  preview,
  range,
  rule,
  typedTotals,
}) => {
  const format = useDisplayFormat();
  const width = useInputWidth('single');
  const { kinds, message } = describeEstimatedTotals(preview.curves, rule);
  if (kinds.length === 0) return null;
  const { activityType, totals } = preview.getStats(range);
  const { texts, errors, changeText } = typedTotals;

  return (
    <>
      <SectionHeading title={title} variant="caption" />
      <Notice tone="info" message={message} />
      <RowGroup>
        {kinds.map((kind) => (
          <FieldRow
            key={kind}
            label={METRIC_APPEARANCE[kind].label}
            icon={<MetricIcon kind={kind} />}
            resetField={kind}
            error={errors[kind]}
          >
            <ValueInput
              label={`${title}, ${getPartName(kind)}`}
              text={texts[kind] ?? ''}
              placeholder={formatFieldValue(kind, totals[kind] ?? 0, activityType, format)}
              unit={getFieldUnitLabel(kind, activityType, format.units)}
              hasError={kind in errors}
              hasDoneBar
              onChangeText={(text) => changeText(kind, text)}
              style={{ width }}
            />
          </FieldRow>
        ))}
      </RowGroup>
    </>
  );
};

export default PartTotalFields;
