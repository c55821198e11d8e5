import { completeTask } from '@/utils/task';
import { fixSection } from '@/workout/edits/fixSection';
import { getAmountInRange } from '@/workout/series/curve';
import { analyzeContent } from '@test/builders/analysis';
import { buildPacedRoute } from '@test/builders/paths';
import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { buildRange } from '@test/builders/workouts';

export const PAUSE = { method: 'pause' };
export const STRAIGHT = buildLine([]);
export const SECTION = buildRange(300, 400);
/** 4,000 m due north in 1,000 s. */
export const TRUE_ROUTE = buildRoute([1000, 4]);
/** Between 300 s and 400 s it strays 150 m east, which makes those 400 m into 500 m. */
export const DRIFTED_ROUTE = [
  ...TRUE_ROUTE.slice(0, 300),
  ...buildPacedRoute(
    [
      [0, 1200],
      [150, 1400],
      [0, 1600],
    ],
    5,
  ).map((point) => ({ ...point, timeMs: point.timeMs + 300_000 })),
  ...TRUE_ROUTE.slice(401),
];
export const DRIFTED_RUN = buildRunAlong(DRIFTED_ROUTE);
export const ROUTE_WITH_GAP = TRUE_ROUTE.filter(
  (_, offsetSec) => offsetSec <= 300 || offsetSec >= 400,
);

export function buildLine(waypoints, isPauseRemoved = false) {
  return { method: 'line', waypoints, isPauseRemoved };
}

export function applyFix(content, fix, range = SECTION) {
  return completeTask(fixSection(content, range, fix))?.content;
}

export function getDistanceM(content, fromSec, toSec) {
  return getAmountInRange(analyzeContent(content).distanceCurve, buildRange(fromSec, toSec));
}

export function setAltitudes(content, getAltitudeM, elevation) {
  const route = content.route.map((point, offsetSec) => ({
    ...point,
    altM: getAltitudeM(offsetSec),
  }));
  return { ...content, route, totals: { ...content.totals, elevation } };
}
