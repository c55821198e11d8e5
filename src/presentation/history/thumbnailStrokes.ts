import type { ColorToken } from '@/constants/theme';
import type { CalendarDay } from './calendarDays';
import { getGroupFill, type Sport } from './sportChart';

const CELL_SIZE = 10;
const DOT_WIDTH = 7.5;
const REST_DAY_DOT_WIDTH = 3.5;

/** To be drawn with round caps, which turn each short line into a dot. */
interface ThumbnailStroke {
  color: ColorToken;
  width: number;
  path: string;
}

function getDayColor({ groups, isInGap }: CalendarDay, sports: readonly Sport[]): ColorToken {
  if (groups.length === 0) return isInGap ? 'gapMark' : 'border';
  const fill = getGroupFill(groups[0]);
  return sports.some(({ color }) => color === fill) ? fill : getGroupFill('other');
}

/** Returns one SVG path for each color, because an element for each day of a year renders slowly. */
export function listThumbnailStrokes(
  weeks: readonly (CalendarDay | null)[][],
  sports: readonly Sport[],
): ThumbnailStroke[] {
  const pathsByColor = new Map<ColorToken, string>();
  weeks.forEach((week, row) =>
    week.forEach((day, column) => {
      if (!day) return;
      const color = getDayColor(day, sports);
      const length = day.isInGap && week[column + 1]?.isInGap ? CELL_SIZE : 0.1;
      const line = `M${column * CELL_SIZE} ${row * CELL_SIZE}h${length}`;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + line);
    }),
  );
  return Array.from(pathsByColor, ([color, path]) => ({
    color,
    path,
    width: color === 'border' ? REST_DAY_DOT_WIDTH : DOT_WIDTH,
  }));
}
