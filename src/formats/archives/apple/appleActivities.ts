import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import { getMetadata, type AppleElement } from './appleElement';
import { getAttribute } from './TagScanner';

/** Every other HealthKit type is named like its `ActivityType`, or has none. */
const RENAMED_TYPES: ReadonlyMap<string, ActivityType> = new Map([
  ['WheelchairWalkPace', 'wheelchair'],
  ['WheelchairRunPace', 'wheelchair'],
  ['SkatingSports', 'skating'],
  ['PaddleSports', 'paddling'],
  ['SurfingSports', 'surfing'],
  ['DownhillSkiing', 'skiing'],
  ['TraditionalStrengthTraining', 'strengthTraining'],
  ['FunctionalStrengthTraining', 'functionalTraining'],
  ['HighIntensityIntervalTraining', 'hiit'],
  ['StairClimbing', 'stairStepper'],
  ['Stairs', 'stairClimbing'],
  ['Flexibility', 'stretching'],
  ['CardioDance', 'dance'],
  ['SocialDance', 'dance'],
]);

const INDOOR_TYPES: Partial<Record<ActivityType, ActivityType>> = {
  running: 'treadmillRunning',
  cycling: 'indoorCycling',
  rowing: 'indoorRowing',
};

/** Indexed by `HKSwimmingLocationType`. For 0, the type depends on whether there is a route. */
const SWIM_NAMES = ['swimming', 'poolSwimming', 'openWaterSwimming'];

export function getAppleActivityName(workout: AppleElement): string {
  const name = getAttribute(workout.tag, 'workoutActivityType').replace(
    'HKWorkoutActivityType',
    '',
  );
  if (name === '') return '';
  if (name === 'Swimming') {
    return SWIM_NAMES[Number(getMetadata(workout, 'HKSwimmingLocationType'))] ?? SWIM_NAMES[0];
  }
  const activityType =
    RENAMED_TYPES.get(name) ??
    ACTIVITY_TYPES.find((type) => type.toLowerCase() === name.toLowerCase()) ??
    'other';
  return (
    (getMetadata(workout, 'HKIndoorWorkout') === '1' && INDOOR_TYPES[activityType]) || activityType
  );
}
