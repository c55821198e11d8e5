import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ColorToken } from '@/constants/theme';
import type { ActivityGroup, ActivityType } from '@/workout/model/activity';

interface ActivityAppearance {
  label: string;
  icon: MaterialDesignIconsIconName;
  /** Names one workout in a sentence: "Your run is saved". */
  noun: string;
}

function defineAppearance(
  label: string,
  icon: ActivityAppearance['icon'],
  noun = 'workout',
): ActivityAppearance {
  return { label, icon, noun };
}

export const ACTIVITY_APPEARANCE: Record<ActivityType, ActivityAppearance> = {
  running: defineAppearance('Running', 'run', 'run'),
  treadmillRunning: defineAppearance('Treadmill run', 'run-fast', 'run'),
  walking: defineAppearance('Walking', 'walk', 'walk'),
  hiking: defineAppearance('Hiking', 'hiking', 'hike'),
  cycling: defineAppearance('Cycling', 'bike', 'ride'),
  indoorCycling: defineAppearance('Indoor cycling', 'bike-fast', 'ride'),
  wheelchair: defineAppearance('Wheelchair', 'wheelchair-accessibility'),
  skating: defineAppearance('Skating', 'rollerblade'),
  poolSwimming: defineAppearance('Pool swim', 'swim', 'swim'),
  openWaterSwimming: defineAppearance('Open water swim', 'waves', 'swim'),
  rowing: defineAppearance('Rowing', 'rowing', 'row'),
  indoorRowing: defineAppearance('Indoor rowing', 'rowing', 'row'),
  paddling: defineAppearance('Paddling', 'kayaking', 'paddle'),
  sailing: defineAppearance('Sailing', 'sail-boat'),
  surfing: defineAppearance('Surfing', 'surfing'),
  waterPolo: defineAppearance('Water polo', 'water-polo'),
  skiing: defineAppearance('Skiing', 'ski'),
  crossCountrySkiing: defineAppearance('Cross-country skiing', 'ski-cross-country'),
  snowboarding: defineAppearance('Snowboarding', 'snowboard'),
  snowshoeing: defineAppearance('Snowshoeing', 'snowshoeing', 'hike'),
  strengthTraining: defineAppearance('Strength training', 'weight-lifter'),
  functionalTraining: defineAppearance('Functional training', 'kettlebell'),
  coreTraining: defineAppearance('Core training', 'arm-flex'),
  crossTraining: defineAppearance('Cross training', 'dumbbell'),
  hiit: defineAppearance('HIIT', 'lightning-bolt'),
  elliptical: defineAppearance('Elliptical', 'orbit'),
  stairStepper: defineAppearance('Stair stepper', 'stairs-up'),
  stairClimbing: defineAppearance('Stair climbing', 'stairs'),
  jumpRope: defineAppearance('Jump rope', 'jump-rope'),
  yoga: defineAppearance('Yoga', 'yoga'),
  pilates: defineAppearance('Pilates', 'meditation'),
  stretching: defineAppearance('Stretching', 'human-handsup'),
  dance: defineAppearance('Dance', 'dance-ballroom'),
  gymnastics: defineAppearance('Gymnastics', 'gymnastics'),
  boxing: defineAppearance('Boxing', 'boxing-glove'),
  kickboxing: defineAppearance('Kickboxing', 'karate'),
  martialArts: defineAppearance('Martial arts', 'karate'),
  fencing: defineAppearance('Fencing', 'fencing'),
  tennis: defineAppearance('Tennis', 'tennis'),
  tableTennis: defineAppearance('Table tennis', 'table-tennis'),
  badminton: defineAppearance('Badminton', 'badminton'),
  squash: defineAppearance('Squash', 'racquetball'),
  racquetball: defineAppearance('Racquetball', 'racquetball'),
  pickleball: defineAppearance('Pickleball', 'tennis-ball'),
  soccer: defineAppearance('Soccer', 'soccer'),
  basketball: defineAppearance('Basketball', 'basketball'),
  volleyball: defineAppearance('Volleyball', 'volleyball'),
  handball: defineAppearance('Handball', 'handball'),
  baseball: defineAppearance('Baseball', 'baseball'),
  softball: defineAppearance('Softball', 'baseball-bat'),
  americanFootball: defineAppearance('American football', 'football'),
  rugby: defineAppearance('Rugby', 'rugby'),
  hockey: defineAppearance('Hockey', 'hockey-sticks'),
  cricket: defineAppearance('Cricket', 'cricket'),
  golf: defineAppearance('Golf', 'golf', 'round'),
  climbing: defineAppearance('Climbing', 'carabiner', 'climb'),
  discSports: defineAppearance('Disc sports', 'disc'),
  other: defineAppearance('Other', 'timer-outline'),
};

export const ACTIVITY_GROUPS: Record<ActivityGroup, { label: string; color: ColorToken }> = {
  foot: { label: 'On foot', color: 'distance' },
  wheels: { label: 'On wheels', color: 'cadence' },
  water: { label: 'Water', color: 'pace' },
  snow: { label: 'Snow', color: 'snow' },
  gym: { label: 'Gym', color: 'power' },
  studio: { label: 'Studio', color: 'energy' },
  racket: { label: 'Racket sports', color: 'elevation' },
  team: { label: 'Team sports', color: 'time' },
  other: { label: 'More', color: 'body' },
};
