import { buildContent, buildRange, buildRecordedRun } from '@test/builders/workouts';
import type { RepairTool } from '@/types/repair';
import { getUnavailableReason } from './toolAvailability';

describe('getUnavailableReason', () => {
  it.each<RepairTool>(['trim', 'split', 'join', 'cleanUp'])(
    'allows %s on a recorded run',
    (tool) => {
      expect(getUnavailableReason(tool, buildRecordedRun(), false)).toBeNull();
    },
  );

  it.each<RepairTool>(['trim', 'split'])('refuses to %s a workout of 15 seconds', (tool) => {
    const content = buildContent({ ...buildRange(0, 15), totals: { energy: 3 } });

    expect(getUnavailableReason(tool, content, false)).toBe(
      `This workout is too short to ${tool}.`,
    );
  });

  it.each<RepairTool>(['split', 'join'])('refuses to %s before a split is saved', (tool) => {
    expect(getUnavailableReason(tool, buildRecordedRun(), true)).toMatch('Save it');
  });

  it('refuses to trim a workout that has no values', () => {
    expect(getUnavailableReason('trim', buildContent(), false)).toMatch('nothing recorded');
  });
});
