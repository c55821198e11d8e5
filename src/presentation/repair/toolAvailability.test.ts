import type { RepairTool } from '@/editor/commands/command';
import { createEmptyDraft } from '@/editor/draft/createDraft';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildContent, buildRange, buildRecordedRun, NOW_MS } from '@test/builders/workouts';
import { getUnavailableReason } from './toolAvailability';

function buildDraft(content: WorkoutContent) {
  return { ...createEmptyDraft(NOW_MS, null), content };
}

describe('getUnavailableReason', () => {
  it.each<RepairTool>(['trim', 'split', 'join', 'cleanUp'])(
    'allows %s on a recorded run',
    (tool) => {
      expect(getUnavailableReason(tool, buildDraft(buildRecordedRun()))).toBeNull();
    },
  );

  it.each<RepairTool>(['trim', 'split'])('refuses to %s a workout of 15 seconds', (tool) => {
    const content = buildContent({ ...buildRange(0, 15), totals: { energy: 3 } });

    expect(getUnavailableReason(tool, buildDraft(content))).toBe(
      `This workout is too short to ${tool}.`,
    );
  });

  it.each<RepairTool>(['split', 'join'])('refuses to %s before a split is saved', (tool) => {
    const draft = { ...buildDraft(buildRecordedRun()), secondPart: buildContent() };

    expect(getUnavailableReason(tool, draft)).toMatch('Save it');
  });

  it.each<RepairTool>(['trim', 'split'])('refuses to %s a new workout without values', (tool) => {
    expect(getUnavailableReason(tool, buildDraft(buildContent()))).toMatch('has nothing');
  });
});
