import { completeTask } from '@/utils/task';
import { findTrimSuggestions } from '@/workout/detectors/findTrimSuggestions';
import { CLEAN_UP_KINDS, findRecordingFaults } from '@/workout/edits/cleanUpWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildProblemWorkout } from '@test/builders/repair';
import { readSeedRecord } from '@test/builders/sourceWorkouts';
import { NOW_MS } from '@test/builders/workouts';
import type { ProblemName } from './problemWorkouts';
import { createSampleHistory } from './sampleHistory';

function listDetections(content: WorkoutContent) {
  const findings = completeTask(findRecordingFaults(content, CLEAN_UP_KINDS));
  const suggestions = completeTask(findTrimSuggestions(content));
  return [
    ...findings.map(({ kind, faults }) => `${faults.length} ${kind}`),
    ...suggestions.map(({ reason, edge }) => `${reason} ${edge}`),
  ];
}

describe('the detectors on the sample data', () => {
  it.each<[ProblemName, string[]]>([
    ['drive', ['drive end']],
    ['idleTail', ['idle end']],
    ['gpsSpikes', ['4 gps']],
    ['sensorFaults', ['3 heartRate', '3 power']],
    ['longStop', ['1 stops']],
    ['twoParts', []],
    ['missingElevationGain', []],
    ['deadBattery', []],
    ['gpsDrift', []],
    ['missingAltitudes', []],
  ])('find in the %s workout exactly %j', (name, expected) => {
    expect(listDetections(buildProblemWorkout(name))).toEqual(expected);
  });

  it('find nothing in the first eight weeks of the sample year', async () => {
    const detections: string[] = [];
    for (const seed of createSampleHistory(NOW_MS, 48)) {
      detections.push(
        ...listDetections((await readSeedRecord({ ...seed, needsRouteConsent: false })).content),
      );
    }

    expect(detections).toEqual([]);
  });
});
