import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildServices } from '@test/builders/services';
import { buildContent, GARMIN_SOURCE } from '@test/builders/workouts';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccessProvider } from '@/context/AccessContext';
import { createAppServices } from '@/context/appServices';
import { ServicesContext } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { ToastProvider } from '@/context/ToastContext';
import { useWorkoutHistory, WorkoutHistoryProvider } from '@/context/WorkoutHistoryContext';
import { writeSettings } from '@/utils/settingsStorage';
import { useSaveTexts } from './useSaveTexts';
import { useWorkoutRecord } from './useWorkoutRecord';

describe('useSaveTexts', () => {
  it('shows a new name in the history and in an open record', async () => {
    const healthStore = new InMemoryHealthStore();
    const workoutId = healthStore.seedWorkout(buildContent(), { source: GARMIN_SOURCE });
    const services = createAppServices(buildServices({ healthStore }));
    const settings = {
      units: 'metric',
      defaultSaveMode: 'replace',
      permissionAsked: true,
    } as const;
    await writeSettings(services.storage, settings);
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>
        <ToastProvider>
          <SettingsProvider>
            <AccessProvider>
              <WorkoutHistoryProvider>{children}</WorkoutHistoryProvider>
            </AccessProvider>
          </SettingsProvider>
        </ToastProvider>
      </ServicesContext>
    );
    const { result } = renderHook(
      () => ({ saveTexts: useSaveTexts(), ...useWorkoutHistory(), ...useWorkoutRecord(workoutId) }),
      { wrapper },
    );
    await waitFor(() => expect(result.current?.record).toBeTruthy());

    await act(() => result.current.saveTexts(result.current.record.summary, { title: 'Lake' }));

    expect(result.current).toMatchObject({
      summaries: [{ title: 'Lake' }],
      record: { summary: { title: 'Lake' }, content: { title: 'Lake' } },
    });
  });
});
