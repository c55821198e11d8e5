import type { EditorField } from '@/editor/commands/command';
import type { DraftValues } from '@/editor/draft/draftValues';
import type { DraftHistory } from '@/editor/history/draftHistory';
import { getFieldReset, type FieldReset } from '@/editor/history/resetField';
import type { DisplayFormat } from '@/types/settings';
import { formatCalendarDate, formatClockTime, formatTimeZone } from '../format/dateFormat';
import { joinMeasurement } from '../format/metricFormat';
import { getActivityLabel, getWorkoutKind } from '../workoutName';
import type { FieldView } from './describeForm';

const NO_VALUE_TEXT = 'empty';

/**
 * The value that a field's reset link shows. Null for a reset whose result is not known in advance,
 * and undefined for no link.
 */
export type ResetText = string | null | undefined;

type PickerId = 'activity' | 'start' | 'end' | 'timeZone';

export function formatResetText(
  reset: FieldReset | null,
  formatValue: (values: DraftValues) => string,
): ResetText {
  if (!reset?.isAvailable) return undefined;
  return reset.previousValues && (formatValue(reset.previousValues) || NO_VALUE_TEXT);
}

/** "9.21 km", or "150 / 178" for two fields of one row. */
export function joinResetTexts(fields: readonly FieldView[], unit = ''): ResetText {
  const texts = fields.map(({ resetText }) => resetText).filter((text) => text !== undefined);
  if (texts.length === 0 || texts[0] === null) return texts[0];
  return texts
    .map((text) => (text && text !== NO_VALUE_TEXT ? joinMeasurement({ value: text, unit }) : text))
    .join(' / ');
}

/** Returns the reset text of each field that takes no typed text. */
export function formatPickerResets(
  history: DraftHistory,
  format: DisplayFormat,
): Partial<Record<PickerId, ResetText>> {
  const { content, originals } = history.draft;
  if (originals.length === 0) return {};
  const { startMs, endMs, timeZone } = content;
  const formatField = (
    field: EditorField,
    formatValue: (values: DraftValues) => string,
  ): ResetText => formatResetText(getFieldReset(history, field), formatValue);
  // The date is named only when it is not the date of `currentMs`.
  const formatTime = (previousMs: number, currentMs: number): string => {
    const dateText = formatCalendarDate(previousMs, timeZone, format);
    const timeText = formatClockTime(previousMs, timeZone, format);
    return dateText === formatCalendarDate(currentMs, timeZone, format)
      ? timeText
      : `${dateText}, ${timeText}`;
  };
  return {
    activity: formatField('activity', ({ activityType }) =>
      getActivityLabel(getWorkoutKind({ ...content, activityType })),
    ),
    start: formatField('start', (previous) => formatTime(previous.startMs, startMs)),
    end: formatField('duration', ({ elapsedMs }) => formatTime(startMs + elapsedMs, endMs)),
    timeZone: formatField('timeZone', (previous) => formatTimeZone(startMs, previous.timeZone)),
  };
}

export function formatEffortReset(history: DraftHistory): ResetText {
  const reset = history.draft.originals.length > 0 ? getFieldReset(history, 'effortScore') : null;
  return formatResetText(reset, ({ effortScore }) => String(effortScore ?? ''));
}
