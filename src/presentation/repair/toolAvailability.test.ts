import type { WorkoutContent } from '@/workout/model/workout';
import { buildSwim } from '@test/builders/swims';
import { buildContent, buildRange, buildRecord, buildRecordedRun } from '@test/builders/workouts';
import { canCleanUp, canJoin, canRedrawRoute, canSplit, canTrim } from './toolAvailability';

function buildTarget(content: WorkoutContent) {
  return { content, originals: [], secondPart: null };
}

describe('tool availability', () => {
  it.each([canTrim, canSplit, canJoin, canCleanUp])('%p is true for a recorded run', (canApply) => {
    expect(canApply(buildTarget(buildRecordedRun()))).toBe(true);
  });

  it.each([canTrim, canSplit])('%p is false for a workout of 15 seconds', (canApply) => {
    const content = buildContent({ ...buildRange(0, 15), totals: { energy: 3 } });

    expect(canApply(buildTarget(content))).toBe(false);
  });

  it.each([canSplit, canJoin])('%p is false until a split is saved', (canApply) => {
    expect(canApply({ ...buildTarget(buildRecordedRun()), secondPart: buildContent() })).toBe(
      false,
    );
  });

  it.each([canTrim, canSplit, canCleanUp])('%p is false for an empty new workout', (canApply) => {
    expect(canApply(buildTarget(buildContent()))).toBe(false);
  });

  it('offers no route tool for a swim with lengths', () => {
    const { route } = buildRecordedRun();

    expect(canRedrawRoute(buildTarget({ ...buildSwim([30, 30]), route }))).toBe(false);
  });

  it('offers Clean up for a route that needs consent', () => {
    const record = {
      ...buildRecord(buildContent()),
      unreadableParts: { route: 'consentRequired' as const },
    };

    expect(canCleanUp({ ...buildTarget(record.content), originals: [record] })).toBe(true);
  });
});
