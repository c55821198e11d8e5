import { screen } from '@testing-library/react-native';
import { openWorkoutDetail } from './openWorkoutDetail';
import { pressButton } from './renderApp';

/** Presses Repair, then the row of the tool named `toolName`. */
export async function pressRepairTool(toolName: string) {
  await pressButton('Repair');
  await pressButton(new RegExp(`^${toolName}: `));
}

/** Opens a workout as `openWorkoutDetail` does, then its repair tool named `toolName`. */
export async function openRepairTool(
  toolName: string,
  ...detail: Parameters<typeof openWorkoutDetail>
) {
  await openWorkoutDetail(...detail);
  await pressRepairTool(toolName);
}

export function getApplyButton() {
  return screen.getByRole('button', { name: 'Apply' });
}

/** Returns the props of the open tool's map, which is above those of the other screens. */
export function getToolMapProps() {
  return screen.getAllByLabelText('Route map').at(-1)!.props;
}
