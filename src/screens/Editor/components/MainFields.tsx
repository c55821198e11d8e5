import React, { useMemo } from 'react';
import RowGroup from '@/components/common/RowGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { DraftHistory } from '@/editor/history/draftHistory';
import type { FormView } from '@/presentation/editor/describeForm';
import { formatPickerResets } from '@/presentation/editor/resetTexts';
import ActivityRow from './ActivityRow';
import DateTimeRow from './DateTimeRow';
import InputRow from './InputRow';
import TimeZoneRow from './TimeZoneRow';

interface MainFieldsProps {
  history: DraftHistory;
  view: FormView;
}

const MainFields: React.FC<MainFieldsProps> = ({ history, view: { fields, range, errors } }) => {
  const format = useDisplayFormat();
  const { startMs, endMs } = range;
  const resetTexts = useMemo(() => formatPickerResets(history, format), [history, format]);
  const { content } = history.draft;
  return (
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
      {[fields.duration, fields.distance, fields.pace].map(
        (field) => field && <InputRow key={field.id} {...field} />,
      )}
      <TimeZoneRow content={content} resetText={resetTexts.timeZone} />
    </RowGroup>
  );
};

export default MainFields;
