import type { ActivityType } from '@/workout/model/activity';
import {
  convertToIndoor,
  planRide,
  planRun,
  planSession,
  planSwim,
  planWalk,
  type PlanTemplate,
} from './planTemplates';
import { RECORDERS } from './workoutPlan';

interface ScheduleSlot {
  startHour: number;
  /** Used in turn, one each week. */
  templates: readonly PlanTemplate[];
  titlesByActivity: Partial<Record<ActivityType, readonly string[]>>;
}

const planParkRun: PlanTemplate = (getRandom) => ({
  ...planRun(getRandom(8, 12), getRandom(295, 325), getRandom(12, 20)),
  pauseSec: Math.round(getRandom(60, 200)),
  sourceStyle: 'watch',
  lapDistanceM: 2000,
  effortScore: Math.round(getRandom(6, 8)),
});

const planStreetRun: PlanTemplate = (getRandom) => ({
  ...planRun(getRandom(5, 9), getRandom(320, 350), getRandom(6, 10)),
  recorder: RECORDERS.lapwright,
  routeStyle: 'streets',
  effortScore: 4,
});

const planLongRun: PlanTemplate = (getRandom) => ({
  ...planRun(getRandom(15, 24), getRandom(335, 370), getRandom(20, 32)),
  recorder: RECORDERS.garminWatch,
  routeStyle: 'trail',
});

const planPhoneRun: PlanTemplate = (getRandom) => ({
  ...planStreetRun(getRandom),
  recorder: RECORDERS.strava,
  levels: {},
  effortScore: undefined,
  sourceStyle: 'routeOnly',
});

const planMovingTimeRun: PlanTemplate = (getRandom) => ({
  ...planPhoneRun(getRandom),
  pauseSec: 240,
  sourceStyle: 'movingTime',
});

const planOverrunRun: PlanTemplate = (getRandom) => ({
  ...planRun(getRandom(8, 10), getRandom(370, 390), 8),
  recorder: RECORDERS.strava,
  sourceStyle: 'overrun',
});

const planSyncedRun: PlanTemplate = (getRandom) => ({
  ...planLongRun(getRandom),
  sourceStyle: 'syncApp',
});

const planTreadmillRun: PlanTemplate = (getRandom) =>
  convertToIndoor(planRun(getRandom(5, 8), getRandom(310, 340), 0), 'treadmillRunning');

const planRoadRide: PlanTemplate = (getRandom) => ({
  ...planRide(getRandom(42, 85), getRandom(25, 29), getRandom(9, 15)),
  pauseSec: Math.round(getRandom(300, 900)),
  lapDistanceM: 10_000,
});

const planTrainerRide: PlanTemplate = (getRandom) => ({
  ...convertToIndoor(planRide(getRandom(24, 36), getRandom(29, 33), 0), 'indoorCycling'),
  recorder: RECORDERS.zwift,
});

const planHike: PlanTemplate = (getRandom) => ({
  ...planWalk(getRandom(9, 15), getRandom(900, 1050), getRandom(45, 65)),
  activityType: 'hiking',
  routeStyle: 'trail',
  pauseSec: 1500,
});

/** One slot per day, counted back from the newest workout. The seventh day is a rest day. */
export const WEEKLY_SCHEDULE: readonly ScheduleSlot[] = [
  {
    startHour: 7,
    templates: [planParkRun, planParkRun, planTreadmillRun],
    titlesByActivity: {
      running: ['Lake tempo', 'Before work', 'Hill repeats', 'Track with the club'],
      treadmillRunning: ['Too icy outside', 'Progression'],
    },
  },
  {
    startHour: 12,
    templates: [planStreetRun, planPhoneRun, planMovingTimeRun, planOverrunRun],
    titlesByActivity: { running: ['Lunch loop', 'Easy with the dog', 'Along the Limmat'] },
  },
  {
    startHour: 16,
    templates: [planRoadRide, planTrainerRide],
    titlesByActivity: {
      cycling: ['Albis pass', 'Round the Greifensee', 'Coffee in Rapperswil'],
      indoorCycling: ['Sweet spot', 'Over-unders'],
    },
  },
  {
    startHour: 6,
    templates: [
      (getRandom) => planSwim(Math.round(getRandom(15, 25)), getRandom(120, 130)),
      (getRandom) => planSession('yoga', getRandom(30, 55), 84),
    ],
    titlesByActivity: { poolSwimming: ['Drills and pull buoy', 'Masters squad'] },
  },
  {
    startHour: 18,
    templates: [
      (getRandom) => planSession('strengthTraining', getRandom(40, 60), 116),
      (getRandom) => planSession('tennis', getRandom(60, 90), 132),
      (getRandom) => planSession('strengthTraining', getRandom(40, 60), 116),
      (getRandom) => planSession('hiit', getRandom(22, 32), 151),
      (getRandom) => planSession('climbing', getRandom(70, 110), 112),
    ],
    titlesByActivity: { tennis: ['Doubles with Mia', 'Club ladder'] },
  },
  {
    startHour: 9,
    templates: [
      planLongRun,
      planHike,
      planSyncedRun,
      (getRandom) => ({
        ...planWalk(getRandom(4, 7), getRandom(660, 720), getRandom(6, 12)),
        sourceStyle: 'totalAndMinutes',
      }),
    ],
    titlesByActivity: {
      running: ['Sihlwald trails', 'Long and slow', 'Pfannenstiel ridge'],
      hiking: ['Uetliberg in the fog', 'Rigi with Jonas', 'Grosser Mythen'],
    },
  },
];
