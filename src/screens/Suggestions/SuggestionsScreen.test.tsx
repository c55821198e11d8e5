import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createProblemSeeds, type ProblemName } from '@dev/sampleData/problemWorkouts';
import { seedPastRun } from '@test/builders/history';
import { NOW_MS } from '@test/builders/workouts';
import { pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const NOTICE_NAME = /may need a fix$/;
const IDLE_ROW_NAME = /1:17:20/;

/** Renders the problem workout above six ordinary runs. */
function renderProblem(name: ProblemName) {
  const healthStore = new InMemoryHealthStore();
  for (const seed of createProblemSeeds(name, NOW_MS)) healthStore.addSeed(seed);
  for (const dayCount of [30, 31, 32, 33, 34, 35]) seedPastRun(healthStore, dayCount);
  return renderApp({ healthStore });
}

describe('suggestions in the list', () => {
  it('give the row a badge', async () => {
    await renderProblem('idleTail');

    expect(screen.getByRole('button', { name: IDLE_ROW_NAME })).toHaveTextContent(/Forgot to stop/);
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
    await pressButton('Dismiss');
    screen.unmount();

    await renderApp(services);

    expect(screen.getByRole('button', { name: IDLE_ROW_NAME })).not.toHaveTextContent(/Forgot/);
  });

  it('says so when a dismissal cannot be stored', async () => {
    const { storage } = await renderProblem('idleTail');
    await pressButton(NOTICE_NAME);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await pressButton('Dismiss');

    expect(screen.getByText(/hidden until you close the app/)).toBeOnTheScreen();
  });
});

describe('suggestions in the detail screen', () => {
  it('offer one trim, with the evidence from the recording', async () => {
    await renderProblem('idleTail');

    await pressButton(IDLE_ROW_NAME);

    expect(await screen.findByText(/at rest for the last 47 min/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Trim workout' })).toHaveLength(1);
  });

  it('remove the badge in the list when dismissed', async () => {
    await renderProblem('idleTail');
    await pressButton(IDLE_ROW_NAME);

    await pressButton('Dismiss');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: IDLE_ROW_NAME })).not.toHaveTextContent(/Forgot/);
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
