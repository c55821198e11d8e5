import { screen } from '@testing-library/react-native';
import { buildRoute, buildRunAlong, displacePoints } from '@test/builders/repair';
import {
  getApplyButton,
  getToolMapProps,
  openRepairTool,
  pressRepairTool,
} from '@test/openRepairTool';
import { pressButton, pressControl } from '@test/renderApp';

/** 1.8 km with a five-minute stop, and one spike that adds 394 m. */
const FAULTY_RUN = buildRunAlong(
  displacePoints(buildRoute([300, 3], [300, 0], [300, 3]), [100], 200),
);

describe('CleanUpTool', () => {
  it('shows the count and the effect of each kind of fault', async () => {
    await openRepairTool('Clean up', FAULTY_RUN);

    const [spikeSwitch, stopSwitch] = screen.getAllByRole('switch', { checked: true });
    expect(spikeSwitch).toHaveAccessibleName(
      '1 GPS spike, Removes the stray points. Distance goes from 2.19 to 1.80 km.',
    );
    expect(stopSwitch).toHaveAccessibleName(
      '1 long stop, Counts the time as a pause. Time goes from 15:00 to 10:00.',
    );
  });

  it('draws a removed spike dotted', async () => {
    await openRepairTool('Clean up', FAULTY_RUN);

    expect(getToolMapProps().removedLines).toEqual([FAULTY_RUN.route.slice(99, 102)]);
  });

  it('leaves a kind whose switch is off', async () => {
    await openRepairTool('Clean up', FAULTY_RUN);

    await pressControl('switch', /^1 long stop/);
    await pressButton('Apply');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue(/^1\.80?$/);
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue(/15:00$/);
  });

  it('disables Apply when every switch is off', async () => {
    await openRepairTool('Clean up', FAULTY_RUN);

    await pressControl('switch', /^1 GPS spike/);
    await pressControl('switch', /^1 long stop/);

    expect(getApplyButton()).toBeDisabled();
  });

  it('says that it did not check the second part of a split', async () => {
    await openRepairTool('Split');
    await pressButton('Apply');

    await pressRepairTool('Clean up');

    expect(screen.getByText(/^The second part wasn’t checked/)).toBeOnTheScreen();
  });

  it('says so when the recording is clean', async () => {
    await openRepairTool('Clean up');

    expect(screen.getByRole('heading', { name: 'Nothing to clean up' })).toBeOnTheScreen();
  });
});
