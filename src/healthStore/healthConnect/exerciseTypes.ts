import type { ActivityType } from '@/workout/model/activity';

export const ACTIVITY_FALLBACKS = {
  crossCountrySkiing: 'skiing',
  coreTraining: 'functionalTraining',
  kickboxing: 'martialArts',
  jumpRope: 'other',
  pickleball: 'other',
} as const satisfies Partial<Record<ActivityType, ActivityType>>;

type FallbackActivityType = keyof typeof ACTIVITY_FALLBACKS;

/** The Jetpack client's `EXERCISE_TYPE_*` values. The platform's `ExerciseSessionType` differs. */
const EXERCISE_TYPES: Record<Exclude<ActivityType, FallbackActivityType>, number> = {
  other: 0,
  badminton: 2,
  baseball: 4,
  basketball: 5,
  cycling: 8,
  indoorCycling: 9,
  crossTraining: 10, // BOOT_CAMP
  boxing: 11,
  functionalTraining: 13, // CALISTHENICS
  cricket: 14,
  dance: 16,
  elliptical: 25,
  fencing: 27,
  americanFootball: 28,
  discSports: 31,
  golf: 32,
  gymnastics: 34,
  handball: 35,
  hiit: 36,
  hiking: 37,
  hockey: 38, // ICE_HOCKEY
  martialArts: 44,
  paddling: 46,
  pilates: 48,
  racquetball: 50,
  climbing: 51,
  rowing: 53,
  indoorRowing: 54,
  rugby: 55,
  running: 56,
  treadmillRunning: 57,
  sailing: 58,
  skating: 60,
  skiing: 61,
  snowboarding: 62,
  snowshoeing: 63,
  soccer: 64,
  softball: 65,
  squash: 66,
  stairClimbing: 68,
  stairStepper: 69,
  strengthTraining: 70,
  stretching: 71,
  surfing: 72,
  openWaterSwimming: 73,
  poolSwimming: 74,
  tableTennis: 75,
  tennis: 76,
  volleyball: 78,
  walking: 79,
  waterPolo: 80,
  wheelchair: 82,
  yoga: 83,
};

const ACTIVITY_TYPES_BY_EXERCISE_TYPE = new Map<number, ActivityType>([
  ...Object.entries(EXERCISE_TYPES).map(
    ([activityType, exerciseType]) => [exerciseType, activityType as ActivityType] as const,
  ),
  [39, 'skating'], // ICE_SKATING
  [52, 'hockey'], // ROLLER_HOCKEY
  [81, 'strengthTraining'], // WEIGHTLIFTING
]);

function hasFallback(activityType: ActivityType): activityType is FallbackActivityType {
  return activityType in ACTIVITY_FALLBACKS;
}

export function toExerciseType(activityType: ActivityType): number {
  return EXERCISE_TYPES[
    hasFallback(activityType) ? ACTIVITY_FALLBACKS[activityType] : activityType
  ];
}

export function toActivityType(exerciseType: number): ActivityType {
  return ACTIVITY_TYPES_BY_EXERCISE_TYPE.get(exerciseType) ?? 'other';
}
