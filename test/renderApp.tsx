import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createAppServices, type DeviceServices } from '@/context/appServices';
import type { Settings } from '@/types/settings';
import { writeSettings } from '@/utils/settingsStorage';
import App from '../App';
import { buildServices } from './builders/services';

export interface RenderAppOptions extends Partial<DeviceServices> {
  /** Null renders a fresh install, with nothing stored. */
  settings?: Partial<Settings> | null;
}

const RETURNING_SETTINGS: Settings = {
  units: 'metric',
  defaultSaveMode: 'replace',
  permissionAsked: true,
};

const appStateListeners = new Set<(state: 'active') => void>();

/** Lets pending promises and the renders that they cause finish. */
export async function flushPromises() {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Renders the whole app on fake services, and returns those services. */
export async function renderApp({ settings = {}, ...overrides }: RenderAppOptions = {}) {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const services = buildServices(overrides);
  if (settings) await writeSettings(services.storage, { ...RETURNING_SETTINGS, ...settings });
  render(<App services={createAppServices(services)} />);
  await flushPromises();
  return services;
}

/** Mounts a new React root in the same runtime, as Android does when the font size changes. */
export async function remountApp() {
  const { props } = screen.UNSAFE_getByType(App);
  screen.unmount();
  render(<App {...props} />);
  await flushPromises();
}

export async function returnToForeground() {
  act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await flushPromises();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of a field and leaves the focus in it. */
export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await flushPromises();
}

/** Replaces the text of a field and blurs it. */
export async function enterText(label: string, text: string) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushPromises();
}

/** Opens a `DateTimeButton` and picks `text`, given as "2026-05-09" or "07:30". */
export async function pickDateTime(name: RegExp, mode: 'date' | 'time', text: string) {
  await pressButton(name);
  await typeText(`New ${mode}`, text);
  await pressButton(`Set ${mode}`);
}
