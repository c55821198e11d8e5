import type { ColorToken } from '@/constants/theme';
import type { ActivityTotals, WorkoutTotals } from '@/history/totals/workoutTotals';
import { rankKeys } from '@/utils/collections';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityGroup } from '@/workout/model/activity';
import { ACTIVITY_GROUPS } from '../activityAppearance';

/** More colors than this cannot be told apart in a small bar. */
const MAX_SPORT_COUNT = 4;

const FILLS_BY_GROUP: Partial<Record<ActivityGroup, ColorToken>> = {
  wheels: 'wheelsFill',
  water: 'waterFill',
  other: 'muted',
};

export interface Sport {
  label: string;
  color: ColorToken;
}

export interface BarSegment {
  color: ColorToken;
  /** Of the chart's height. */
  fraction: number;
}

interface SportChart {
  /** From the bottom of a bar to its top. */
  sports: Sport[];
  bars: BarSegment[][];
}

/** Returns the groups of `activities`, the one with the most time first. */
export function rankGroups(activities: readonly ActivityTotals[]): ActivityGroup[] {
  return rankKeys(
    activities,
    ({ activityType }) => ACTIVITY_DEFINITIONS[activityType].group,
    ({ durationSec }) => durationSec,
  ).map(([group]) => group);
}

export function getGroupFill(group: ActivityGroup): ColorToken {
  return FILLS_BY_GROUP[group] ?? ACTIVITY_GROUPS[group].color;
}

/** Stacks the time of each of `periods` by sport. The smallest sports are combined as "Other". */
export function buildSportChart(periods: readonly WorkoutTotals[]): SportChart {
  const allGroups = rankGroups(periods.flatMap(({ activities }) => activities));
  const groups: ActivityGroup[] = allGroups
    .filter((group) => group !== 'other')
    .slice(0, MAX_SPORT_COUNT);
  if (groups.length < allGroups.length) groups.push('other');
  const maxDurationSec = Math.max(1, ...periods.map(({ durationSec }) => durationSec));

  const buildBar = ({ activities }: WorkoutTotals): BarSegment[] => {
    const segments = groups.map((group) => ({ color: getGroupFill(group), fraction: 0 }));
    for (const { activityType, durationSec } of activities) {
      const index = groups.indexOf(ACTIVITY_DEFINITIONS[activityType].group);
      segments[index === -1 ? groups.length - 1 : index].fraction += durationSec / maxDurationSec;
    }
    return segments.filter(({ fraction }) => fraction > 0);
  };
  const sports = groups.map((group) => ({
    label: group === 'other' ? 'Other' : ACTIVITY_GROUPS[group].label,
    color: getGroupFill(group),
  }));
  return { sports, bars: periods.map(buildBar) };
}
