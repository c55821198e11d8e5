import { buildSwim } from '@test/builders/swims';
import { getApplyButton, openRepairTool } from '@test/openRepairTool';
import { pressButton, pressControl, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('LengthsTool', () => {
  beforeEach(() => openRepairTool('Lengths', buildSwim([30, 30], [30, 30])));

  it('changes the stroke of a whole set', async () => {
    await pressButton('Next length');
    await pressButton('Stroke of length 2');
    await pressControl('radio', 'Whole set');

    await pressButton('Backstroke');

    expect(await screen.findByText('50 m backstroke')).toBeOnTheScreen();
  });

  it('takes back the last edit', async () => {
    await pressButton('Rest instead of length 1');
    await screen.findByLabelText('Distance: from 100 to 75 m');

    await pressButton('Undo the last change');

    expect(getApplyButton()).toBeDisabled();
  });

  it('previews a typed pool length', async () => {
    await pressControl('radio', 'Other');

    await typeText('Pool length', '33,33');

    expect(await screen.findByLabelText('Distance: from 100 to 133 m')).toBeOnTheScreen();
  });
});
