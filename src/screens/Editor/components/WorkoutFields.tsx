import React, { useMemo } from 'react';
import RowGroup from '@/components/common/RowGroup';
import Deferred from '@/components/Deferred';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { MAIN_FIELD_IDS } from '@/editor/form/fields';
import type { DraftHistory } from '@/editor/history/draftHistory';
import type { FormView } from '@/presentation/editor/describeForm';
import { formatPickerResets } from '@/presentation/editor/resetTexts';
import { isKindEditable } from '@/workout/store/metricAvailability';
import ActivityRow from './ActivityRow';
import DateTimeRow from './DateTimeRow';
import EffortRow from './EffortRow';
import ElevationOptions from './ElevationOptions';
import InputRow from './InputRow';
import MetricsSection from './MetricsSection';
import TimeZoneRow from './TimeZoneRow';

interface WorkoutFieldsProps {
  history: DraftHistory;
  view: FormView;
  opensElevationOptions: boolean;
}

const WorkoutFields: React.FC<WorkoutFieldsProps> = ({
  history,
  view: { fields, range, errors },
  opensElevationOptions,
}) => {
  const { capabilities } = useServices().healthStore;
  const format = useDisplayFormat();
  const { startMs, endMs } = range;
  const resetTexts = useMemo(() => formatPickerResets(history, format), [history, format]);
  const { content } = history.draft;
  return (
    <>
      <RowGroup>
        <ActivityRow draft={history.draft} resetText={resetTexts.activity} />
        <DateTimeRow
          edge="start"
          timeMs={startMs}
          timeZone={content.timeZone}
          resetText={resetTexts.start}
        />
        <DateTimeRow
          edge="end"
          timeMs={endMs}
          timeZone={content.timeZone}
          resetText={resetTexts.end}
          error={errors.end}
        />
        {MAIN_FIELD_IDS.map(
          (id) =>
            fields[id] && (
              <React.Fragment key={id}>
                <InputRow {...fields[id]} />
                {id === 'elevation' && (
                  <ElevationOptions content={content} isInitiallyOpen={opensElevationOptions} />
                )}
              </React.Fragment>
            ),
        )}
        {isKindEditable('effortScore', content.activityType, capabilities) && (
          <EffortRow history={history} />
        )}
      </RowGroup>
      <Deferred>
        <MetricsSection fields={fields} activityType={content.activityType} />
        <RowGroup>
          <TimeZoneRow content={content} resetText={resetTexts.timeZone} />
        </RowGroup>
      </Deferred>
    </>
  );
};

export default WorkoutFields;
