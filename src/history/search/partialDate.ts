/** An omitted field matches every value. `month` 1 is January. */
export interface PartialDate {
  year?: number;
  month?: number;
  day?: number;
}

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export function toPartialDate(date: Date): Required<PartialDate> {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

/** Compares the fields that both dates have. */
export function compareDates(first: PartialDate, second: PartialDate): number {
  return (
    (first.year && second.year && first.year - second.year) ||
    (first.month && second.month && first.month - second.month) ||
    (first.day && second.day && first.day - second.day) ||
    0
  );
}

/** Gives a date without a year its latest occurrence that has begun, as in "since march". */
export function findLatestDate(date: PartialDate, today: Required<PartialDate>): PartialDate {
  return date.year ? date : completeDate(date, today, -1);
}

/** Returns `date` with the month and year of its occurrence next before (-1) or after (1) `anchor`. */
function completeDate(date: PartialDate, anchor: PartialDate, direction: 1 | -1): PartialDate {
  const getShift = (known: PartialDate): number =>
    compareDates(known, anchor) * direction < 0 ? direction : 0;
  const completed = { ...date };
  if (date.day && anchor.month) completed.month ??= ((anchor.month + getShift(date) + 11) % 12) + 1;
  if (anchor.year) completed.year ??= anchor.year + getShift(completed);
  return completed;
}

/** Each end takes what it lacks from the other, as in "1-15 march" and "nov to feb 2026". */
export function completeDateRange(
  from: PartialDate,
  to: PartialDate,
): { min: PartialDate; max: PartialDate } {
  const [min, max] = [completeDate(from, to, -1), completeDate(to, from, 1)];
  return min.year && compareDates(min, max) > 0 ? { min: max, max: min } : { min, max };
}
