import { completeTask } from '@/utils/task';
import { findTrimSuggestions } from '@/workout/detectors/findTrimSuggestions';
import { CLEAN_UP_KINDS, findRecordingFaults } from '@/workout/edits/cleanUpWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildProblemWorkout } from '@test/builders/repair';
import { NOW_MS } from '@test/builders/workouts';
import type { ProblemName } from './problemWorkouts';
import { createSampleYear } from './sampleHistory';
import { createSeedContent } from './workoutSeed';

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
    ['missingAltitudes', []],
  ])('find in the %s workout exactly %j', (name, expected) => {
    expect(listDetections(buildProblemWorkout(name))).toEqual(expected);
  });

  it('find nothing in the sample year', () => {
    const detections: string[] = [];
    for (const seed of createSampleYear(NOW_MS)) {
      detections.push(...listDetections(createSeedContent(seed)));
    }

    expect(detections).toEqual([]);
  });
});
