import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { getMedian } from '@/utils/math';
import type { Task } from '@/utils/task';
import { clipRange } from '@/utils/timeRanges';
import type { RecordingPair } from '../edits/combine/combineSources';
import { hasGeneratedTimes } from '../route/generatedTimes';
import { areRoutesApart } from '../route/routeSeparation';
import {
  listPositionSources,
  SENSOR_SOURCES,
  type ClockPart,
  type SignalSource,
} from './clockSignals';
import { createErrorMeter, type ErrorMeter } from './signalError';

/** 5 minutes plus a margin, because a minimum at the bound of the search is rejected. */
const MAX_OFFSET_SEC = 320;
const COARSE_STEP_SEC = 4;
const FINE_RADIUS_SEC = 8;
/** These two bound the work, whatever the length of the recordings. */
const MAX_COMPARED_MS = 3 * millisecondsInHour;
const COARSE_PROBE_COUNT = 600;
/** Where the clocks line up, a signal's error is below this fraction of its median over all offsets. */
const MAX_ERROR_RATIO = 0.7;
/** Most clocks agree, so an offset must have less than this fraction of the error without one. */
const MAX_SHIFTED_ERROR_RATIO = 0.98;
/** Keeps the ratio of two errors defined for identical signals. */
const MIN_ERROR = 1e-6;

export interface ClockMatch {
  /** What to add to the times of `other` to put them on the clock of `base`. */
  offsetMs: number;
  /** What both recorded, and showed the offset. */
  parts: readonly ClockPart[];
}

interface Comparison {
  part: ClockPart;
  measureError: ErrorMeter;
  /** For each of `COARSE_OFFSETS_SEC`, the error as a fraction of `medianError`. */
  coarseRatios: number[];
  medianError: number;
}

function listOffsets(centerSec: number, radiusSec: number, stepSec: number): number[] {
  return Array.from(
    { length: (2 * radiusSec) / stepSec + 1 },
    (_, index) => centerSec - radiusSec + index * stepSec,
  );
}

const COARSE_OFFSETS_SEC = listOffsets(0, MAX_OFFSET_SEC, COARSE_STEP_SEC);

function* measureErrors(
  measureError: ErrorMeter,
  offsetsSec: readonly number[],
  probeCount: number,
): Task<(number | null)[]> {
  const errors: (number | null)[] = [];
  for (const offsetSec of offsetsSec) {
    const error = measureError(offsetSec, probeCount);
    errors.push(error === null ? null : error + MIN_ERROR);
    yield;
  }
  return errors;
}

/** A null error, for an offset with too little overlap, gets the neutral ratio 1. */
function convertToRatios(errors: readonly (number | null)[], medianError: number): number[] {
  return errors.map((error) => (error === null ? 1 : error / medianError));
}

/** Returns null unless both recorded the signal, and it agrees clearly better at some offset. */
function* compareSignals(
  { base, other }: RecordingPair,
  source: SignalSource,
  range: TimeRange,
): Task<Comparison | null> {
  const { part, readSignal } = source;
  const measureError = createErrorMeter(
    yield* readSignal(base, range),
    yield* readSignal(other, range),
    part !== 'route',
  );
  const errors = yield* measureErrors(measureError, COARSE_OFFSETS_SEC, COARSE_PROBE_COUNT);
  const medianError = getMedian(errors.filter((error) => error !== null));
  if (medianError === null) return null;
  const coarseRatios = convertToRatios(errors, medianError);
  return Math.min(...coarseRatios) <= MAX_ERROR_RATIO
    ? { part, measureError, coarseRatios, medianError }
    : null;
}

/** Returns the offset with the least product of error ratios, so the lowest ratios dominate. */
function selectOffset(offsetsSec: readonly number[], ratiosBySignal: readonly number[][]): number {
  const products = offsetsSec.map((offsetSec, index) =>
    ratiosBySignal.reduce(
      (product, ratios) => product * ratios[index],
      offsetSec === 0 ? MAX_SHIFTED_ERROR_RATIO : 1,
    ),
  );
  return offsetsSec[products.indexOf(Math.min(...products))];
}

function* matchSignals(
  pair: RecordingPair,
  sources: readonly SignalSource[],
  range: TimeRange,
): Task<ClockMatch | null> {
  const comparisons: Comparison[] = [];
  for (const source of sources) {
    const comparison = yield* compareSignals(pair, source, range);
    if (comparison) comparisons.push(comparison);
  }
  if (comparisons.length === 0) return null;
  const coarseSec = selectOffset(
    COARSE_OFFSETS_SEC,
    comparisons.map(({ coarseRatios }) => coarseRatios),
  );
  if (Math.abs(coarseSec) === MAX_OFFSET_SEC) return null;

  const offsetsSec = listOffsets(coarseSec, FINE_RADIUS_SEC, 1);
  const ratiosBySignal: number[][] = [];
  for (const { measureError, medianError } of comparisons) {
    ratiosBySignal.push(
      convertToRatios(yield* measureErrors(measureError, offsetsSec, Infinity), medianError),
    );
  }
  return {
    offsetMs: selectOffset(offsetsSec, ratiosBySignal) * millisecondsInSecond,
    parts: [...new Set(comparisons.map(({ part }) => part))],
  };
}

/**
 * Finds the offset of up to 5 minutes at which two overlapping recordings agree best: by their
 * routes, or else by their sensors. Returns null if nothing that both recorded shows one.
 */
export function* findClockOffset(pair: RecordingPair): Task<ClockMatch | null> {
  const { base, other } = pair;
  const overlap = clipRange(base, other);
  const marginMs = MAX_OFFSET_SEC * millisecondsInSecond;
  const range = {
    startMs: overlap.startMs - marginMs,
    endMs: Math.min(overlap.endMs, overlap.startMs + MAX_COMPARED_MS) + marginMs,
  };
  const hasTimedRoutes = [base, other].every(
    (content) => content.route.length > 0 && !hasGeneratedTimes(content),
  );
  const routeMatch = hasTimedRoutes
    ? yield* matchSignals(pair, listPositionSources(base.route[0]), range)
    : null;
  if (routeMatch && !areRoutesApart(base.route, other.route, routeMatch.offsetMs))
    return routeMatch;
  return yield* matchSignals(pair, SENSOR_SOURCES, range);
}
