import { openRepairTool } from '@test/openRepairTool';
import { enterText, pressButton } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('SplitTool', () => {
  it('starts at the end of the pause, which neither part includes', async () => {
    await openRepairTool('Split');

    expect(screen.getByLabelText('Split at')).toHaveDisplayValue('0:35:00');
    expect(screen.getByText('First part · 7:30–7:55')).toBeOnTheScreen();
    expect(screen.getByText('Second part · 8:05–8:30')).toBeOnTheScreen();
  });

  it('shows the distance of each part', async () => {
    await openRepairTool('Split');

    await enterText('Split at', '10:00');

    expect(screen.getByLabelText('Distance: 2.00 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 8.00 km')).toBeOnTheScreen();
  });

  it('names what a part loses as another activity', async () => {
    await openRepairTool('Split');

    await pressButton('Second part activity, Running');
    await pressButton('Cycling');

    expect(
      screen.getByText('Your cadence and steps can’t carry over and will be removed.'),
    ).toBeOnTheScreen();
  });

  it('is no longer listed once the draft is split', async () => {
    await openRepairTool('Split');
    await pressButton('Apply');

    await pressButton('Repair');

    expect(screen.getByText('Forgot to stop')).toBeOnTheScreen();
    expect(screen.queryByText('Two activities in one')).toBeNull();
  });
});

describe('an applied split', () => {
  async function splitWorkout() {
    await openRepairTool('Split');
    await pressButton('Apply');
    await screen.findByRole('heading', { name: 'Edit the first part' });
  }

  it('lists both parts in order', async () => {
    await splitWorkout();

    expect(screen.getAllByText(/ part · /).map((row) => row.props.children)).toEqual([
      'First part · Running',
      'Second part · Running',
    ]);
  });

  it('can be undone', async () => {
    await splitWorkout();

    await pressButton('Undo');

    expect(screen.queryByText(/^Second part/)).toBeNull();
    expect(screen.getByText('10.00 km · 50:00 · 5:00 /km')).toBeOnTheScreen();
  });
});
