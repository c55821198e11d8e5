import { screen } from '@testing-library/react-native';
import { openWorkoutDetail } from './openWorkoutDetail';
import { pressButton } from './renderApp';

/** Opens a workout as `openWorkoutDetail` does, edits it, and presses the tool named `toolName`. */
export async function openRepairTool(
  toolName: string,
  ...detail: Parameters<typeof openWorkoutDetail>
) {
  await openWorkoutDetail(...detail);
  await pressButton('Edit');
  await pressButton(toolName);
}

export function getApplyButton() {
  return screen.getByRole('button', { name: 'Apply' });
}

/** Returns the props of the open tool's map, which is above those of the other screens. */
export function getToolMapProps() {
  return screen.getAllByLabelText('Route map').at(-1)!.props;
}
