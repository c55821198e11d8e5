import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createProblemSeeds, type ProblemName } from '@dev/sampleData/problemWorkouts';
import { seedPastRun } from '@test/builders/history';
import { createPulse, simulateRecording, type Stage } from '@test/builders/simulatedRecording';
import { NOW_MS } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const NOTICE_NAME = /may need a fix$/;
const IDLE_ROW_NAME = /1:17:20/;

/** Renders the problem workout above six ordinary runs. */
function renderProblem(...names: ProblemName[]) {
  const healthStore = new InMemoryHealthStore();
  for (const seed of names.flatMap((name) => createProblemSeeds(name, NOW_MS)))
    healthStore.addSeed(seed);
  for (const dayCount of [30, 31, 32, 33, 34, 35]) seedPastRun(healthStore, dayCount);
  return renderApp({ healthStore });
}

async function dismissSuggestion() {
  await pressButton('Dismiss');
  await screen.findByText(/^Suggestion dismissed|^That choice/);
}

describe('suggestions in the list', () => {
  it('give the row a badge', async () => {
    await renderProblem('idleTail');

    expect(screen.getByRole('button', { name: IDLE_ROW_NAME })).toHaveTextContent(/Check/);
  });

  it('count both workouts of a pair in the notice', async () => {
    await renderProblem('twoParts');

    expect(screen.getByRole('button', { name: '2 workouts may need a fix' })).toBeOnTheScreen();
  });
});

describe('SuggestionsScreen', () => {
  it.each<[ProblemName, string]>([
    ['idleTail', 'It averages 13:49 /km, and your usual is 5:00 /km.'],
    ['twoParts', 'One run starts 3 min after another ends. They may belong together.'],
  ])('gives the evidence for %s', async (name, expectedText) => {
    await renderProblem(name);

    await pressButton(NOTICE_NAME);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each<[ProblemName, string, string]>([
    ['idleTail', 'Trim workout', 'Trim'],
    ['twoParts', 'Join parts', 'Join'],
  ])('opens the tool for %s', async (name, actionLabel, expectedTitle) => {
    await renderProblem(name);
    await pressButton(NOTICE_NAME);

    await pressButton(actionLabel);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('keeps a suggestion dismissed on the next launch', async () => {
    const services = await renderProblem('idleTail');
    await pressButton(NOTICE_NAME);
    await dismissSuggestion();
    screen.unmount();

    await renderApp(services);

    expect(screen.getByRole('button', { name: IDLE_ROW_NAME })).not.toHaveTextContent(/Check/);
  });

  it('dismisses one suggestion on a double tap', async () => {
    await renderProblem('idleTail', 'twoParts');
    await pressButton(NOTICE_NAME);

    fireEvent.press(screen.getAllByRole('button', { name: /^Dismiss/ })[0]);
    fireEvent.press(screen.getAllByRole('button', { name: /^Dismiss/ })[0]);
    await screen.findByText('Suggestion dismissed');

    expect(screen.getAllByRole('button', { name: /^Dismiss/ })).toHaveLength(1);
  });

  it('shows a suggestion on the next launch after Undo', async () => {
    const services = await renderProblem('idleTail');
    await pressButton(NOTICE_NAME);
    await dismissSuggestion();
    await pressButton('Undo');
    screen.unmount();

    await renderApp(services);

    expect(screen.getByRole('button', { name: IDLE_ROW_NAME })).toHaveTextContent(/Check/);
  });

  it('says so when a dismissal cannot be stored', async () => {
    const { storage } = await renderProblem('idleTail');
    await pressButton(NOTICE_NAME);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await dismissSuggestion();

    expect(screen.getByText(/lasts until you close the app/)).toBeOnTheScreen();
  });
});

describe('suggestions in the detail screen', () => {
  it('offer one trim, with the evidence from the recording', async () => {
    await renderProblem('idleTail');

    await pressButton(IDLE_ROW_NAME);

    expect(await screen.findByText(/at rest for the last 47 min/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Trim workout' })).toHaveLength(1);
  });

  it('turn on only the faults that they name', async () => {
    const stages: Stage[] = [
      [300, 3, 150],
      [300, 0, 90],
      [300, 3, 150],
    ];
    const errors = { heartRate: createPulse(100, 105, 75) };
    await openWorkoutDetail(simulateRecording({ stages, errors, intervalSec: 5 }));

    await pressButton('Clean up workout');

    expect(await screen.findByRole('switch', { name: /^1 heart rate error/ })).toBeChecked();
    expect(screen.getByRole('switch', { name: /^1 long stop/ })).not.toBeChecked();
  });

  it('remove the badge in the list when dismissed', async () => {
    await renderProblem('idleTail');
    await pressButton(IDLE_ROW_NAME);

    await dismissSuggestion();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: IDLE_ROW_NAME })).not.toHaveTextContent(/Check/);
  });

  it.each<[ProblemName, RegExp, string, string]>([
    ['gpsSpikes', /, 7:04,/, 'Clean up workout', 'Clean up'],
    ['missingElevationGain', /, 6:53,/, 'Add elevation', 'Add elevation'],
  ])('open the tool for %s', async (name, rowName, actionLabel, expectedTitle) => {
    await renderProblem(name);
    await pressButton(rowName);

    await pressButton(actionLabel);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
