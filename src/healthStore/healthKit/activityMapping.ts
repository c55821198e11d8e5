import type { WorkoutActivityType } from '@kingstinct/react-native-healthkit';
import { appendToGroup } from '@/utils/collections';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { PassthroughFields } from '@/workout/model/passthrough';

type ActivityCodes = typeof WorkoutActivityType;

/** The compiler checks that `code` is the raw value of the `HKWorkoutActivityType` case `Name`. */
function defineFields<Name extends keyof ActivityCodes>(
  code: ActivityCodes[Name],
  metadata: PassthroughFields = {},
): PassthroughFields {
  return { workoutActivityType: code, ...metadata };
}

const INDOOR = { HKIndoorWorkout: true };
const OUTDOOR = { HKIndoorWorkout: false };
const POOL = { HKSwimmingLocationType: 1 };
const OPEN_WATER = { HKSwimmingLocationType: 2 };

/** The HealthKit activity type, and the metadata that tells apart activities which share it. */
export const ACTIVITY_FIELDS: Record<ActivityType, PassthroughFields> = {
  running: defineFields<'running'>(37, OUTDOOR),
  treadmillRunning: defineFields<'running'>(37, INDOOR),
  walking: defineFields<'walking'>(52),
  hiking: defineFields<'hiking'>(24),
  cycling: defineFields<'cycling'>(13, OUTDOOR),
  indoorCycling: defineFields<'cycling'>(13, INDOOR),
  wheelchair: defineFields<'wheelchairWalkPace'>(70),
  skating: defineFields<'skatingSports'>(39),
  poolSwimming: defineFields<'swimming'>(46, POOL),
  openWaterSwimming: defineFields<'swimming'>(46, OPEN_WATER),
  rowing: defineFields<'rowing'>(35, OUTDOOR),
  indoorRowing: defineFields<'rowing'>(35, INDOOR),
  paddling: defineFields<'paddleSports'>(31),
  sailing: defineFields<'sailing'>(38),
  surfing: defineFields<'surfingSports'>(45),
  waterPolo: defineFields<'waterPolo'>(54),
  skiing: defineFields<'downhillSkiing'>(61),
  crossCountrySkiing: defineFields<'crossCountrySkiing'>(60),
  snowboarding: defineFields<'snowboarding'>(67),
  snowshoeing: defineFields<'hiking'>(24),
  strengthTraining: defineFields<'traditionalStrengthTraining'>(50),
  functionalTraining: defineFields<'functionalStrengthTraining'>(20),
  coreTraining: defineFields<'coreTraining'>(59),
  crossTraining: defineFields<'crossTraining'>(11),
  hiit: defineFields<'highIntensityIntervalTraining'>(63),
  elliptical: defineFields<'elliptical'>(16),
  stairStepper: defineFields<'stairClimbing'>(44),
  stairClimbing: defineFields<'stairs'>(68),
  jumpRope: defineFields<'jumpRope'>(64),
  yoga: defineFields<'yoga'>(57),
  pilates: defineFields<'pilates'>(66),
  stretching: defineFields<'flexibility'>(62),
  dance: defineFields<'cardioDance'>(77),
  gymnastics: defineFields<'gymnastics'>(22),
  boxing: defineFields<'boxing'>(8),
  kickboxing: defineFields<'kickboxing'>(65),
  martialArts: defineFields<'martialArts'>(28),
  fencing: defineFields<'fencing'>(18),
  tennis: defineFields<'tennis'>(48),
  tableTennis: defineFields<'tableTennis'>(47),
  badminton: defineFields<'badminton'>(4),
  squash: defineFields<'squash'>(43),
  racquetball: defineFields<'racquetball'>(34),
  pickleball: defineFields<'pickleball'>(79),
  soccer: defineFields<'soccer'>(41),
  basketball: defineFields<'basketball'>(6),
  volleyball: defineFields<'volleyball'>(51),
  handball: defineFields<'handball'>(23),
  baseball: defineFields<'baseball'>(5),
  softball: defineFields<'softball'>(42),
  americanFootball: defineFields<'americanFootball'>(1),
  rugby: defineFields<'rugby'>(36),
  hockey: defineFields<'hockey'>(25),
  cricket: defineFields<'cricket'>(10),
  golf: defineFields<'golf'>(21),
  climbing: defineFields<'climbing'>(9),
  discSports: defineFields<'discSports'>(75),
  other: defineFields<'other'>(3000),
};

type ActivityEntry = readonly [ActivityType, PassthroughFields];

/** The written activities, followed by HealthKit types that are only read as one of them. */
const READABLE_ACTIVITIES: readonly ActivityEntry[] = [
  ...ACTIVITY_TYPES.map((type): ActivityEntry => [type, ACTIVITY_FIELDS[type]]),
  ['wheelchair', defineFields<'wheelchairRunPace'>(71)],
  ['dance', defineFields<'dance'>(14)],
  ['dance', defineFields<'socialDance'>(78)],
];

const ACTIVITIES_BY_CODE = new Map<unknown, ActivityEntry[]>();
for (const entry of READABLE_ACTIVITIES) {
  appendToGroup(ACTIVITIES_BY_CODE, entry[1].workoutActivityType, entry);
}

/** Without the metadata that selects one, the first activity of a HealthKit type is returned. */
export function getActivityType(fields: Readonly<Record<string, unknown>>): ActivityType {
  const candidates = ACTIVITIES_BY_CODE.get(fields.workoutActivityType) ?? [];
  const exactMatch = candidates.find(([, expected]) =>
    Object.keys(expected).every((key) => expected[key] === fields[key]),
  );
  return (exactMatch ?? candidates.at(0))?.[0] ?? 'other';
}
