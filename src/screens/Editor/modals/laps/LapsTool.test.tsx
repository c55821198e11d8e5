import { getApplyButton, openRepairTool } from '@test/openRepairTool';
import { pressButton, pressControl, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('LapsTool', () => {
  it('previews laps of a typed distance', async () => {
    await openRepairTool('Laps');
    await pressControl('radio', 'By distance');

    await typeText('New lap every', '2.5');

    expect(await screen.findByLabelText('Laps: from 2 to 4')).toBeOnTheScreen();
  });

  it('applies a typed time only to the mark for which it was typed', async () => {
    await openRepairTool('Laps');
    await pressButton(/^Add mark/);
    await typeText('To', '20:00');

    await pressButton('Next lap');

    expect(screen.getByRole('radio', { name: /^Lap 2, 5:00, / })).toBeChecked();
  });

  it('refuses a lap that lies inside a pause', async () => {
    await openRepairTool('Laps');
    await pressButton('Next lap');
    await pressButton(/^Add mark/);

    await typeText('To', '30:00');

    expect(screen.getByText('Each lap needs 2 seconds outside a pause.')).toBeOnTheScreen();
    expect(getApplyButton()).toBeDisabled();
  });
});
