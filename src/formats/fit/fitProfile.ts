import { FitBaseType } from 'fit-file-parser/encoder';
import type { SwimStroke } from '@/workout/model/laps';

const { Byte, Enum, Sint32, String: Text, Uint8, Uint16, Uint32, Uint32z } = FitBaseType;

const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const FIT_EPOCH_MS = Date.parse('1989-12-31T00:00:00Z');

/** The offset of the data size in the file header. */
export const DATA_SIZE_OFFSET = 4;
export const CHECKSUM_SIZE = 2;
/** Set in the header of a definition message. */
export const DEFINITION_FLAG = 0x40;

export const ACTIVITY_FILE_TYPE = 4;
export const EVENTS = { timer: 0, session: 8, lap: 9, activity: 26, length: 28 };
export const EVENT_TYPES = { start: 0, stop: 1, stopAll: 4, stopDisable: 8, stopDisableAll: 9 };
export const INTENSITIES = { active: 0, rest: 1 };
export const LENGTH_TYPES = { idle: 0, active: 1 };

/** By FIT's number. The last three are kinds of medley. */
export const FIT_STROKES: readonly SwimStroke[] = [
  'freestyle',
  'backstroke',
  'breaststroke',
  'butterfly',
  'drill',
  'mixed',
  'mixed',
  'mixed',
  'mixed',
];

interface FitValueTypes {
  number: number;
  text: string;
}

/** The file stores `(value + offset) * scale`. */
export interface FitFieldSpec<Form extends keyof FitValueTypes = keyof FitValueTypes> {
  form: Form;
  number: number;
  baseType: FitBaseType;
  scale: number;
  offset: number;
}

export interface FitMessageSpec {
  number: number;
  fields: Record<string, FitFieldSpec>;
}

/** The values of one message. A field that is absent or invalid is undefined. */
export type FitValues<Spec extends FitMessageSpec> = {
  [Name in keyof Spec['fields']]?: FitValueTypes[Spec['fields'][Name]['form']];
};

export type FitMessage<Name extends keyof typeof FIT_PROFILE> = FitValues<
  (typeof FIT_PROFILE)[Name]
>;

function defineNumber(
  number: number,
  baseType: FitBaseType,
  scale = 1,
  offset = 0,
): FitFieldSpec<'number'> {
  return { form: 'number', number, baseType, scale, offset };
}

function defineText(number: number): FitFieldSpec<'text'> {
  return { ...defineNumber(number, Text), form: 'text' };
}

const timestamp = defineNumber(253, Uint32);

const EVENT_FIELDS = { timestamp, event: defineNumber(0, Enum), eventType: defineNumber(1, Enum) };
const SUMMARY_FIELDS = {
  ...EVENT_FIELDS,
  messageIndex: defineNumber(254, Uint16),
  startTime: defineNumber(2, Uint32),
};
const INTERVAL_FIELDS = {
  ...SUMMARY_FIELDS,
  elapsedMs: defineNumber(7, Uint32),
  timerMs: defineNumber(8, Uint32),
  distanceM: defineNumber(9, Uint32, 100),
  cycleCount: defineNumber(10, Uint32),
  energyKcal: defineNumber(11, Uint16),
};

/** The messages and fields that the app uses. Each scale gives the app's own unit. */
export const FIT_PROFILE = {
  fileId: {
    number: 0,
    fields: {
      type: defineNumber(0, Enum),
      manufacturer: defineNumber(1, Uint16),
      product: defineNumber(2, Uint16),
      serialNumber: defineNumber(3, Uint32z),
      timeCreated: defineNumber(4, Uint32),
      productName: defineText(8),
    },
  },
  sport: { number: 12, fields: { sport: defineNumber(0, Enum), subSport: defineNumber(1, Enum) } },
  session: {
    number: 18,
    fields: {
      ...INTERVAL_FIELDS,
      sport: defineNumber(5, Enum),
      subSport: defineNumber(6, Enum),
      avgSpeed: defineNumber(14, Uint16, 1000),
      avgHeartRate: defineNumber(16, Uint8),
      maxHeartRate: defineNumber(17, Uint8),
      avgCadence: defineNumber(18, Uint8),
      maxCadence: defineNumber(19, Uint8),
      avgPower: defineNumber(20, Uint16),
      maxPower: defineNumber(21, Uint16),
      ascentM: defineNumber(22, Uint16),
      firstLapIndex: defineNumber(25, Uint16),
      lapCount: defineNumber(26, Uint16),
      poolLengthM: defineNumber(44, Uint16, 100),
      poolLengthUnit: defineNumber(46, Enum),
      activeLengthCount: defineNumber(47, Uint16),
      effortScore: defineNumber(193, Uint8, 10),
      restingKcal: defineNumber(196, Uint16),
    },
  },
  lap: {
    number: 19,
    fields: {
      ...INTERVAL_FIELDS,
      avgSpeed: defineNumber(13, Uint16, 1000),
      avgHeartRate: defineNumber(15, Uint8),
      maxHeartRate: defineNumber(16, Uint8),
      avgCadence: defineNumber(17, Uint8),
      maxCadence: defineNumber(18, Uint8),
      avgPower: defineNumber(19, Uint16),
      maxPower: defineNumber(20, Uint16),
      intensity: defineNumber(23, Enum),
      sport: defineNumber(25, Enum),
      lengthCount: defineNumber(32, Uint16),
      firstLengthIndex: defineNumber(35, Uint16),
      stroke: defineNumber(38, Enum),
      subSport: defineNumber(39, Enum),
      activeLengthCount: defineNumber(40, Uint16),
    },
  },
  record: {
    number: 20,
    fields: {
      timestamp,
      lat: defineNumber(0, Sint32, SEMICIRCLES_PER_DEGREE),
      lon: defineNumber(1, Sint32, SEMICIRCLES_PER_DEGREE),
      altM: defineNumber(2, Uint16, 5, 500),
      heartRate: defineNumber(3, Uint8),
      cadence: defineNumber(4, Uint8),
      distanceM: defineNumber(5, Uint32, 100),
      speed: defineNumber(6, Uint16, 1000),
      power: defineNumber(7, Uint16),
      packedSpeedDistance: defineNumber(8, Byte),
      hAcc: defineNumber(31, Uint8),
      verticalOscillation: defineNumber(39, Uint16, 10_000),
      groundContactTime: defineNumber(41, Uint16, 10_000),
      fractionalCadence: defineNumber(53, Uint8, 128),
      enhancedSpeed: defineNumber(73, Uint32, 1000),
      enhancedAltM: defineNumber(78, Uint32, 5, 500),
      strideLength: defineNumber(85, Uint16, 10_000),
    },
  },
  event: { number: 21, fields: EVENT_FIELDS },
  workout: { number: 26, fields: { name: defineText(8), description: defineText(17) } },
  course: {
    number: 31,
    fields: { sport: defineNumber(4, Enum), name: defineText(5), subSport: defineNumber(7, Enum) },
  },
  activity: {
    number: 34,
    fields: {
      timestamp,
      timerMs: defineNumber(0, Uint32),
      sessionCount: defineNumber(1, Uint16),
      event: defineNumber(3, Enum),
      eventType: defineNumber(4, Enum),
      localTimestamp: defineNumber(5, Uint32),
    },
  },
  length: {
    number: 101,
    fields: {
      ...SUMMARY_FIELDS,
      elapsedMs: defineNumber(3, Uint32),
      timerMs: defineNumber(4, Uint32),
      strokeCount: defineNumber(5, Uint16),
      avgSpeed: defineNumber(6, Uint16, 1000),
      stroke: defineNumber(7, Enum),
      lengthType: defineNumber(12, Enum),
    },
  },
  heartbeats: {
    number: 132,
    fields: {
      timestamp,
      fractionalTimestamp: defineNumber(0, Uint16, 32_768),
      heartRates: defineNumber(6, Uint8),
      ticks: defineNumber(9, Uint32),
      packedTicks: defineNumber(10, Byte),
    },
  },
  fieldDescription: {
    number: 206,
    fields: {
      developerIndex: defineNumber(0, Uint8),
      fieldNumber: defineNumber(1, Uint8),
      baseType: defineNumber(2, Uint8),
      name: defineText(3),
      scale: defineNumber(6, Uint8),
    },
  },
  /** The numbers from 0xff00 are for each manufacturer's own messages, which other readers skip. */
  extension: { number: 0xff4c, fields: { text: { ...defineText(0), baseType: Byte } } },
} satisfies Record<string, FitMessageSpec>;

/** A FIT time counts seconds. */
export function fromFitTime(fitTime: number): number {
  return FIT_EPOCH_MS + fitTime * 1000;
}

export function toFitTime(timeMs: number): number {
  return Math.floor((timeMs - FIT_EPOCH_MS) / 1000);
}
