import React, { useMemo } from 'react';
import RowGroup from '@/components/common/RowGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { DraftHistory } from '@/editor/draft/draft';
import type { FormView } from '@/presentation/editor/describeForm';
import { formatPreviousPickerValues } from '@/presentation/editor/editorTexts';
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
  const previousTexts = useMemo(
    () => formatPreviousPickerValues(history, { startMs, endMs }, format),
    [history, startMs, endMs, format],
  );
  const { content } = history.draft;
  return (
    <RowGroup>
      <ActivityRow draft={history.draft} previousText={previousTexts.activity} />
      <DateTimeRow
        edge="start"
        timeMs={startMs}
        timeZone={content.timeZone}
        previousText={previousTexts.start}
      />
      <DateTimeRow
        edge="end"
        timeMs={endMs}
        timeZone={content.timeZone}
        previousText={previousTexts.end}
        error={errors.end}
      />
      {[fields.duration, fields.distance, fields.pace].map(
        (field) => field && <InputRow key={field.id} {...field} />,
      )}
      <TimeZoneRow content={content} previousText={previousTexts.timeZone} />
    </RowGroup>
  );
};

export default MainFields;
