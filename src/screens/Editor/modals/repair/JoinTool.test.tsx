import { screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildContent, buildPoint, buildRange } from '@test/builders/workouts';
import { getToolMapProps, openRepairTool } from '@test/openRepairTool';
import { pressButton, pressControl } from '@test/renderApp';

const RUN = buildContent({ totals: { distance: 10_000 } });
const WALK = buildContent({
  ...buildRange(3300, 4500),
  activityType: 'walking',
  totals: { distance: 2000 },
  route: [buildPoint(3300, 0), buildPoint(4500, 2000)],
});
const RIDE = buildContent({
  ...buildRange(7200, 9000),
  activityType: 'cycling',
  totals: { distance: 15_000 },
});

async function openJoin(others = [WALK, RIDE], seedOptions = {}) {
  const healthStore = new InMemoryHealthStore();
  for (const other of others) healthStore.seedWorkout(other, seedOptions);
  await openRepairTool('Join', RUN, { healthStore });
  return healthStore;
}

describe('JoinTool', () => {
  it('previews the join with the nearest workout', async () => {
    await openJoin();

    expect(screen.getByRole('radio', { name: 'Walking, 8:25–8:45' })).toBeChecked();
    expect(await screen.findByLabelText('Distance: from 10.00 to 12.00 km')).toBeOnTheScreen();
  });

  it('previews the join with a chosen workout', async () => {
    await openJoin();

    await pressControl('radio', /^Cycling, /);

    expect(await screen.findByLabelText('Distance: from 10.00 to 25.00 km')).toBeOnTheScreen();
  });

  it('gives the result the chosen activity', async () => {
    await openJoin();

    await pressControl('radio', 'Walking');
    await pressButton('Apply');

    expect(screen.getByRole('button', { name: /^Activity.*Walking/ })).toBeOnTheScreen();
  });

  it('says so when no workout is nearby', async () => {
    await openJoin([]);

    expect(screen.getByRole('heading', { name: 'Nothing nearby to join' })).toBeOnTheScreen();
  });

  it.each([
    ['lies inside this one, beside one to join', [WALK, { ...RIDE, ...buildRange(10, 2990) }]],
    ['overlaps in part', [{ ...RIDE, ...buildRange(1500, 4500) }]],
  ])('leads to Combine for a workout that %s', async (_name, others) => {
    await openJoin(others);

    await pressButton(/^Combine/);

    expect(
      await screen.findByRole('radio', { name: 'Distance from The other, 15.00 km' }),
    ).toBeOnTheScreen();
  });

  it('asks for the other route before it joins', async () => {
    await openJoin([WALK], { needsRouteConsent: true });

    await screen.findByLabelText('Route map');

    expect(getToolMapProps().lines).toEqual([WALK.route]);
  });

  it('reads the other workout again on Retry', async () => {
    const healthStore = await openJoin();
    healthStore.injectFailure('getWorkout');
    await pressControl('radio', /^Cycling, /);
    await screen.findByRole('heading', { name: 'That workout didn’t load' });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Distance: from 10.00 to 25.00 km')).toBeOnTheScreen();
  });
});
