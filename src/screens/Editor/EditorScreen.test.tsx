import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { skipYield } from '@/utils/task';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { listDistances } from '@test/builders/saveJobs';
import { buildContent, buildRecordedRun } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@test/renderApp';

async function openEditor(...detailArguments: Parameters<typeof openWorkoutDetail>) {
  const { healthStore } = await openWorkoutDetail(...detailArguments);
  await pressButton('Edit');
  return healthStore;
}

async function openNewEditor(healthStore = new InMemoryHealthStore()) {
  await renderApp({ healthStore });
  await pressButton('New workout');
  return healthStore;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function getFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label'];
}

describe('the fields', () => {
  it('show active time and its pace for a run with a pause', async () => {
    await openEditor();

    expect(screen.getByText('10.00 km · 50:00 · 5:00 /km')).toBeOnTheScreen();
  });

  it('include the pace only once there is a distance', async () => {
    await openNewEditor();
    expect(screen.queryByLabelText('Pace')).toBeNull();

    await typeText('Distance', '6');

    expect(screen.getByLabelText('Pace')).toHaveDisplayValue('5:00');
  });

  it('omit what the store would drop, and say why', async () => {
    await openNewEditor(
      new InMemoryHealthStore({ capabilities: createHealthConnectCapabilities(34) }),
    );

    await pressButton('Add more metrics');
    expect(screen.queryByLabelText('Average stride length')).toBeNull();
    expect(screen.queryByRole('radio', { name: /^Effort/ })).toBeNull();
    expect(
      screen.getByText(
        /can’t store them for this activity: stride length, vertical oscillation, ground contact time and effort/,
      ),
    ).toBeOnTheScreen();
  });

  it('show the old value of a change, which resets it', async () => {
    await openEditor();
    await enterText('Distance', '12');

    await pressButton('Reset distance, was 10 km');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('10');
  });

  it('offer to remove a recording that cannot have the typed average', async () => {
    await openEditor();
    await enterText('Average heart rate', '30');

    await pressButton('Remove the heart rate recording');

    expect(screen.getByLabelText('Average heart rate')).toHaveDisplayValue('30');
    expect(getButton('Save')).toBeEnabled();
  });

  it.each([
    ['Raise effort', 6, '7 · Hard'],
    ['Raise effort', 10, '10 · All out'],
    ['Lower effort', 1, 'Not rated'],
  ])('follow “%s” from %i', async (label, effortScore, expectedText) => {
    await openEditor(buildRecordedRun({ effortScore }));

    await pressButton(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('clear the effort when its step is pressed again', async () => {
    await openEditor(buildRecordedRun({ effortScore: 7 }));

    await pressControl('radio', 'Effort 7, Hard');

    expect(screen.getByText('Not rated')).toBeOnTheScreen();
  });
});

describe('the times', () => {
  it('are Tokyo time for a run in Tokyo', async () => {
    await openEditor(buildRecordedRun({ timeZone: 'Asia/Tokyo' }));

    expect(getButton('Start time, 14:30')).toBeOnTheScreen();
  });

  it('follow a time zone that is found by search', async () => {
    await openEditor();

    await pressButton(/^Time zone/);
    await typeText('Search cities', 'lisb');
    await pressButton(/^Lisbon/);

    expect(getButton('Start time, 6:30')).toBeOnTheScreen();
  });

  it.each([
    ['Cut off the rest', '7.60 km · 38:00 · 5:00 /km'],
    ['Fit it all in', '10.00 km · 40:00 · 4:00 /km'],
    ['Cancel', '10.00 km · 50:00 · 5:00 /km'],
  ])('follow “%s” after an end before that of the recording', async (answer, expectedSummary) => {
    await openEditor();
    await pickDateTime(/^End time/, 'time', '08:18');

    await pressButton(answer);

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });
});

describe('changing the activity', () => {
  async function pickCycling() {
    await pressButton('Activity, Running');
    await pressButton('Cycling');
  }

  it('names the values that it will drop', async () => {
    await openEditor();

    await pickCycling();

    expect(
      screen.getByText('Your cadence and steps can’t carry over and will be removed.'),
    ).toBeOnTheScreen();
  });

  it('drops them once that is confirmed', async () => {
    await openEditor();
    await pickCycling();

    await pressButton('Change and remove');

    expect(screen.getByLabelText('Average cadence')).toHaveDisplayValue('');
  });

  it('does not ask when nothing is dropped', async () => {
    await openNewEditor();

    await pickCycling();

    expect(getButton('Activity, Cycling')).toBeOnTheScreen();
  });
});

describe('Repair', () => {
  it('is not offered for a workout that is typed in', async () => {
    await openNewEditor();

    await enterText('Distance', '5');

    expect(screen.queryByRole('button', { name: 'Repair' })).not.toBeOnTheScreen();
  });

  it('focuses an invalid field instead of opening', async () => {
    await openEditor();
    await enterText('Energy', 'abc');

    await pressButton('Repair');

    expect(getFocusedLabel()).toBe('Energy');
  });
});

describe('removing the route', () => {
  it('can be undone', async () => {
    await openEditor();
    await pressButton('Remove route');
    await pressButton('Remove');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Remove route' })).toBeOnTheScreen();
  });
});

describe('a slow edit', () => {
  it('shows that it is running', async () => {
    const healthStore = new InMemoryHealthStore();
    healthStore.seedWorkout(buildRecordedRun());
    const yieldControl = jest.fn(skipYield);
    await renderApp({ healthStore, yieldControl });
    await pressButton(/^Running, /);
    await pressButton('Edit');
    yieldControl.mockReturnValue(new Promise(jest.fn()));

    await enterText('Distance', '12');

    expect(await screen.findByText('Updating…')).toBeOnTheScreen();
  });
});

describe('a disabled Save', () => {
  it('focuses the first invalid field and saves nothing', async () => {
    const healthStore = await openNewEditor();
    await enterText('Energy', 'abc');
    await pressButton('Add more metrics');
    await enterText('Average power', '9000');

    await pressButton('Save');

    expect(getFocusedLabel()).toBe('Energy');
    expect(await healthStore.listWorkouts({})).toEqual([]);
  });
});

describe('leaving', () => {
  it('does not ask without changes', async () => {
    await openEditor();

    await pressButton('Close editor');

    expect(getButton('Edit')).toBeOnTheScreen();
  });

  it('keeps text that is still being typed after “Keep editing”', async () => {
    await openEditor();
    await typeText('Distance', '12');

    await pressButton('Close editor');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('12');
  });

  it('closes the editor after “Discard changes”', async () => {
    await openEditor();
    await enterText('Distance', '12');

    await pressButton('Close editor');
    await pressButton('Discard changes');

    expect(screen.getByLabelText('Distance: 10.00 km')).toBeOnTheScreen();
  });
});

describe('a total that beats the world record', () => {
  it('is saved once the athlete confirms it', async () => {
    const { healthStore } = await openWorkoutDetail(buildContent());
    await pressButton('Edit');
    await enterText('Distance', '50');

    await pressButton('Save');
    await pressButton('Yes, it’s right');
    await pressButton('Confirm');

    expect(await listDistances(healthStore)).toEqual([50_000]);
  });
});
