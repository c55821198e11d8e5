import type { Coordinate } from '@/types/coordinate';
import type { Task } from '@/utils/task';
import type { RedrawnSection } from '@/workout/edits/section/redrawSection';
import type { WorkoutContent } from '@/workout/model/workout';
import { getWorkoutDistance } from '@/workout/route/routeLength';
import { buildRouteLines } from '@/workout/route/routeLines';
import { sliceRoute } from '@/workout/route/routeSlices';
import { computeRepairStats, type RepairStats } from '../repair/repairStats';

export interface RoutePreview {
  section: RedrawnSection;
  /** The section's route, simplified for a map. */
  line: readonly Coordinate[];
  before: RepairStats;
  after: RepairStats;
}

/** A workout without a stated distance is as long as its route. */
function* computeRouteStats(content: WorkoutContent): Task<RepairStats> {
  const distance = yield* getWorkoutDistance(content);
  return { ...(yield* computeRepairStats(content)), totals: { ...content.totals, distance } };
}

export function* createRoutePreview(
  content: WorkoutContent,
  section: RedrawnSection,
): Task<RoutePreview> {
  const [line = []] = yield* buildRouteLines(sliceRoute(section.content.route, section.range), []);
  return {
    section,
    line,
    before: yield* computeRouteStats(content),
    after: yield* computeRouteStats(section.content),
  };
}
