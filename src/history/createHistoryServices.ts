import { Journal } from '@/saveJob/journal/Journal';
import { SaveJobRunner } from '@/saveJob/SaveJobRunner';
import type { SaveServices, StoreServices } from '@/saveJob/saveServices';
import type { HealthStore } from '@/workout/store/healthStore';
import { FormerTimesTable } from './FormerTimesTable';
import { ReplacementLinkTable } from './links/ReplacementLinkTable';
import { addStoredTexts, hideOtherVersions } from './storeViews';
import { WorkoutTextTable } from './WorkoutTextTable';

export interface HistoryServices {
  /** The store with the athlete's names and notes, and with one version of each workout. */
  healthStore: HealthStore;
  /** Its `healthStore` lists every version. */
  saveServices: SaveServices;
  runner: SaveJobRunner;
  workoutTexts: WorkoutTextTable;
  replacementLinks: ReplacementLinkTable;
  formerTimes: FormerTimesTable;
}

/**
 * Creates the job runner and the tables that it keeps in memory. An entry point calls this once:
 * Android can mount a second React root in a runtime whose job is still running.
 */
export function createHistoryServices(services: StoreServices): HistoryServices {
  const journal = new Journal(services);
  const workoutTexts = new WorkoutTextTable(services);
  const replacementLinks = new ReplacementLinkTable({ ...services, journal }, workoutTexts);
  const formerTimes = new FormerTimesTable({ ...services, journal });
  const loadTables = async (): Promise<void> => {
    const tables = [journal.pendingJobs, journal.savedWorkouts, workoutTexts, replacementLinks];
    for (const table of tables) await table.loadRows();
  };
  // Unreadable storage stops every job, but it must not keep the athlete from their workouts.
  const loadAvailableTables = (): Promise<void> => loadTables().catch(() => undefined);

  const saveServices: SaveServices = {
    ...services,
    journal,
    healthStore: addStoredTexts(services.healthStore, workoutTexts, loadAvailableTables),
    jobHooks: {
      loadTables: () => loadTables().then(() => formerTimes.loadRows()),
      isAwaitingRemoval: (key) => replacementLinks.isAwaitingRemoval(key),
      async onWrite(job, contents) {
        await workoutTexts.saveOutputTexts(job, contents);
        await formerTimes.saveOutputTimes(job);
      },
      onReplace: (job) => replacementLinks.recordReplacement(job),
      async onDelete(keys) {
        await replacementLinks.recordDeletedCopies(keys);
        await workoutTexts.deleteValues(keys);
      },
      async onDeleteRestorePoints() {
        await replacementLinks.deleteEndedLinks();
        await formerTimes.deleteUnusedRows();
      },
    },
  };
  const healthStore = hideOtherVersions(saveServices.healthStore, {
    isUnverified: (key) => journal.isUnverified(key),
    isReplaced: (key) => replacementLinks.isAwaitingRemoval(key),
  });
  const runner = new SaveJobRunner(saveServices);
  return { healthStore, saveServices, runner, workoutTexts, replacementLinks, formerTimes };
}
