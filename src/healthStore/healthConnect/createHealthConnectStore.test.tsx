import { ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';
import { skipYield } from '@/utils/task';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { createHealthConnectStore } from './createHealthConnectStore';
import { toActivityType } from './exerciseTypes';
import { SEGMENT_TYPE, STROKE_SEGMENT_TYPES } from './segmentTypes';

jest.mock('expo-application', () => ({ applicationId: 'app.lapwright' }));

describe('createHealthConnectStore', () => {
  it('takes the source id from the application id', () => {
    expect(createHealthConnectStore(createMemoryStorage(), skipYield).ownSourceId).toBe(
      'app.lapwright',
    );
  });

  it('rejects with a store error when the native module is missing', async () => {
    const store = createHealthConnectStore(createMemoryStorage(), skipYield);

    await expect(store.getAccessStatus()).rejects.toBeInstanceOf(HealthStoreError);
  });
});

describe('the constants of react-native-health-connect', () => {
  it('has the segment types that the adapter uses', () => {
    expect({ ...SEGMENT_TYPE, ...STROKE_SEGMENT_TYPES }).toEqual({
      unknown: ExerciseSegmentType.UNKNOWN,
      poolSwimming: ExerciseSegmentType.SWIMMING_POOL,
      backstroke: ExerciseSegmentType.SWIMMING_BACKSTROKE,
      breaststroke: ExerciseSegmentType.SWIMMING_BREASTSTROKE,
      butterfly: ExerciseSegmentType.SWIMMING_BUTTERFLY,
      freestyle: ExerciseSegmentType.SWIMMING_FREESTYLE,
      mixed: ExerciseSegmentType.SWIMMING_MIXED,
      drill: ExerciseSegmentType.SWIMMING_OTHER,
      pause: ExerciseSegmentType.PAUSE,
      rest: ExerciseSegmentType.REST,
    });
  });

  it.each(
    Object.entries({
      BADMINTON: 'badminton',
      BASEBALL: 'baseball',
      BASKETBALL: 'basketball',
      BIKING: 'cycling',
      BIKING_STATIONARY: 'indoorCycling',
      BOOT_CAMP: 'crossTraining',
      BOXING: 'boxing',
      CALISTHENICS: 'functionalTraining',
      CRICKET: 'cricket',
      DANCING: 'dance',
      ELLIPTICAL: 'elliptical',
      FENCING: 'fencing',
      FOOTBALL_AMERICAN: 'americanFootball',
      FRISBEE_DISC: 'discSports',
      GOLF: 'golf',
      GYMNASTICS: 'gymnastics',
      HANDBALL: 'handball',
      HIGH_INTENSITY_INTERVAL_TRAINING: 'hiit',
      HIKING: 'hiking',
      ICE_HOCKEY: 'hockey',
      ICE_SKATING: 'skating',
      MARTIAL_ARTS: 'martialArts',
      PADDLING: 'paddling',
      PARAGLIDING: 'other',
      PILATES: 'pilates',
      RACQUETBALL: 'racquetball',
      ROCK_CLIMBING: 'climbing',
      ROLLER_HOCKEY: 'hockey',
      ROWING: 'rowing',
      ROWING_MACHINE: 'indoorRowing',
      RUGBY: 'rugby',
      RUNNING: 'running',
      RUNNING_TREADMILL: 'treadmillRunning',
      SAILING: 'sailing',
      SKATING: 'skating',
      SKIING: 'skiing',
      SNOWBOARDING: 'snowboarding',
      SNOWSHOEING: 'snowshoeing',
      SOCCER: 'soccer',
      SOFTBALL: 'softball',
      SQUASH: 'squash',
      STAIR_CLIMBING: 'stairClimbing',
      STAIR_CLIMBING_MACHINE: 'stairStepper',
      STRENGTH_TRAINING: 'strengthTraining',
      STRETCHING: 'stretching',
      SURFING: 'surfing',
      SWIMMING_OPEN_WATER: 'openWaterSwimming',
      SWIMMING_POOL: 'poolSwimming',
      TABLE_TENNIS: 'tableTennis',
      TENNIS: 'tennis',
      VOLLEYBALL: 'volleyball',
      WALKING: 'walking',
      WATER_POLO: 'waterPolo',
      WEIGHTLIFTING: 'strengthTraining',
      WHEELCHAIR: 'wheelchair',
      YOGA: 'yoga',
    }),
  )('has an exercise type %s that is read as %s', (constantName, activityType) => {
    expect(toActivityType(ExerciseType[constantName as keyof typeof ExerciseType])).toBe(
      activityType,
    );
  });
});
