import { THEME_COLORS } from '@/constants/theme';
import type { WorkoutContent } from '@/workout/model/workout';
import { analyzeContent, buildPacedWorkout, buildSteadyWorkout } from '@test/builders/analysis';
import { buildContent } from '@test/builders/workouts';
import { createPaceScale, getPaceColor, getPaceFraction } from './paceScale';

function createScale(content: WorkoutContent) {
  return createPaceScale(content, analyzeContent(content).distanceCurve);
}

describe('createPaceScale', () => {
  it('spans the slow and the fast part of a workout', () => {
    const content = buildPacedWorkout([...Array(20).fill(120), ...Array(20).fill(240)]);

    expect(createScale(content)).toEqual({
      slowSpeed: expect.closeTo(2),
      fastSpeed: expect.closeTo(4),
    });
  });

  it('ignores a short stop', () => {
    const content = buildPacedWorkout([...Array(20).fill(120), 0, ...Array(20).fill(240)]);

    expect(createScale(content)?.slowSpeed).toBeCloseTo(2);
  });

  it('puts an even pace in the middle', () => {
    expect(createScale(buildSteadyWorkout(15_000))).toEqual({
      slowSpeed: expect.closeTo(4.7),
      fastSpeed: expect.closeTo(5.3),
    });
  });

  it('is null for a workout with only a total', () => {
    expect(createScale(buildContent({ totals: { distance: 10_000 } }))).toBeNull();
  });
});

describe('getPaceFraction', () => {
  it.each([
    [1, 0],
    [2.5, 0.25],
    [9, 1],
  ])('puts %d m/s at %d of a scale from 2 to 4', (speed, expectedFraction) => {
    expect(getPaceFraction(speed, { slowSpeed: 2, fastSpeed: 4 })).toBe(expectedFraction);
  });
});

describe('getPaceColor', () => {
  it.each([
    ['light', 0, '#14c4e4'],
    ['light', 0.75, '#275cd8'],
    ['light', 1, '#4338ca'],
    ['dark', 1, '#6d6af5'],
  ] as const)('gives the %s color at %d', (scheme, fraction, expectedColor) => {
    expect(getPaceColor(fraction, THEME_COLORS[scheme])).toBe(expectedColor);
  });
});
