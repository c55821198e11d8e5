import { offsetCoordinate } from '@/utils/geo';
import { interpolateTable } from '@/utils/math';
import { completeTask } from '@/utils/task';
import { stretchWorkout } from '@/workout/edits/stretchWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { getTimeAtAmount } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { recordAlongRoute } from './recordingFaults';

/** At these point indexes, the route is off by these many meters to the east and to the north. */
const DRIFT = {
  indexes: [300, 325, 350, 375, 400],
  eastM: [0, -130, 90, 70, 0],
  northM: [0, 190, -140, 210, 0],
};
const DEAD_BATTERY = { distanceM: 15_000, elapsedMs: 4_050_000 };

/** Lets the route wander for five minutes, as among tall buildings: too slowly to be a spike. */
export function addGpsDrift(content: WorkoutContent): WorkoutContent {
  const route = content.route.map((point, index) => {
    const [eastM, northM] = [DRIFT.eastM, DRIFT.northM].map((offsetsM) =>
      interpolateTable(DRIFT.indexes, offsetsM, index),
    );
    return { ...point, ...offsetCoordinate(point, eastM, northM) };
  });
  return recordAlongRoute(content, route);
}

/** Ends the recording after 15 km, run at an average of 4:30 /km. */
export function stopAt15Km(content: WorkoutContent): WorkoutContent {
  const { startMs } = content;
  const endMs = getTimeAtAmount(
    completeTask(createTotalCurve(content, 'distance')),
    DEAD_BATTERY.distanceM,
  );
  const recorded = completeTask(trimWorkout(content, { startMs, endMs }));
  return completeTask(
    stretchWorkout(recorded, { startMs, endMs: startMs + DEAD_BATTERY.elapsedMs }),
  );
}
