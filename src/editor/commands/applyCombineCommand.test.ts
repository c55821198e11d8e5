import { completeTask } from '@/utils/task';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildSwim } from '@test/builders/swims';
import { readOtherContent } from './applyCombineCommand';

describe('readOtherContent', () => {
  it('leaves out of a file, and names, the kinds that the store cannot hold', () => {
    const track = convertToTrack(buildSwim([30, 30]));

    const { content, unusableKinds } = completeTask(
      readOtherContent({ track }, 'poolSwimming', ANDROID_CAPABILITIES),
    );

    expect([content.totals, unusableKinds]).toEqual([{ distance: 50 }, ['swimStrokes']]);
  });
});
