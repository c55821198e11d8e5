import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import { parseDecimal } from '@/utils/inputParsing';
import type { ClockMatch } from '@/workout/detectors/findClockOffset';
import { checkInputRange, type ParsedText } from '../format/inputErrors';
import { formatPartNames } from '../format/textFormat';

const MAX_CLOCK_OFFSET_SEC = 3600;

/** "12 s" or "3 min 5 s". */
function formatOffset(offsetMs: number): string {
  const offsetSec = Math.abs(offsetMs) / millisecondsInSecond;
  const [minutes, seconds] = [Math.floor(offsetSec / secondsInMinute), offsetSec % secondsInMinute];
  return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`].filter(Boolean).join(' ');
}

/** `offsetMs` is added to the other recording, so it is negative for a clock that was ahead. */
export function describeClocks(
  offsetMs: number,
  match: ClockMatch | null,
  otherName: string,
): { title: string; description: string } {
  const offsetText = `${otherName} was ${formatOffset(offsetMs)} ${offsetMs < 0 ? 'ahead' : 'behind'}`;
  if (offsetMs !== (match?.offsetMs ?? 0)) {
    return {
      title: 'Clocks set by you',
      description: offsetMs === 0 ? 'Both keep their own times' : offsetText,
    };
  }
  if (!match) {
    return {
      title: 'Clocks not checked',
      description: 'Nothing in both recordings lines up, so both keep their own times',
    };
  }
  return {
    title: 'Clocks lined up',
    description: `${offsetMs === 0 ? 'They already agree' : offsetText}, going by the ${formatPartNames(match.parts)}`,
  };
}

export function describeOverlay(summaryName: string): string {
  return `${summaryName} has only totals, so there are no clocks to line up. The workout’s time counts once.`;
}

/** Returns the whole seconds in `text`. */
export function parseClockOffset(text: string, format: DisplayFormat): ParsedText {
  const { value, error } = checkInputRange(
    parseDecimal(text, format),
    { min: 0, max: MAX_CLOCK_OFFSET_SEC },
    `Enter 0 to ${MAX_CLOCK_OFFSET_SEC} seconds.`,
    format,
  );
  return { value: value && Math.round(value), error };
}
