import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { countPoints, filterPoints, slicePoints } from '../points';
import type { RawTrack, SegmentLabels } from '../rawTrack';
import { assertCount } from '../trackFileError';

/** A `trk` or `rte` element. */
export interface GpxTrack extends SegmentLabels {
  /** -1 until it has a point. */
  firstPointIndex: number;
  hasTimes: boolean;
  /** The total that the device states, or NaN. */
  distanceM: number;
}

export function createGpxTrack(firstSegmentIndex: number): GpxTrack {
  return {
    firstSegmentIndex,
    activityName: null,
    title: null,
    notes: null,
    firstPointIndex: -1,
    hasTimes: false,
    distanceM: NaN,
  };
}

/**
 * Joins `tracks` into one recording, as a handheld starts a new one after each stop. An untimed
 * track beside timed ones is a saved or planned course, and follows as a recording of its own.
 */
export function* groupGpxTracks(
  tracks: readonly GpxTrack[],
  fileTrack: RawTrack,
): Task<RawTrack[]> {
  const { points } = fileTrack;
  const isFileTimed = tracks.some(({ hasTimes }) => hasTimes);
  const courses: RawTrack[] = [];
  const isCoursePoint = new Uint8Array(countPoints(points));
  const segmentLabels: SegmentLabels[] = [];
  let distanceM = 0;
  yield* forEachInBatches(tracks, (track, index) => {
    if (track.hasTimes || !isFileTimed) {
      segmentLabels.push(track);
      distanceM += track.distanceM;
      return;
    }
    const endIndex = tracks.at(index + 1)?.firstPointIndex;
    isCoursePoint.fill(1, track.firstPointIndex, endIndex);
    courses.push({
      ...fileTrack,
      points: slicePoints(points, track.firstPointIndex, endIndex),
      segmentLabels: [track],
      totals: { distance: track.distanceM },
    });
    assertCount(courses.length, 'workoutCount');
  });
  const recording: RawTrack = {
    ...fileTrack,
    points:
      courses.length > 0 ? yield* filterPoints(points, (index) => !isCoursePoint[index]) : points,
    segmentLabels,
    totals: distanceM > 0 ? { distance: distanceM } : fileTrack.totals,
  };
  return [recording, ...courses];
}
