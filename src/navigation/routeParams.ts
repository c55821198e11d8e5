import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ImportFiles } from '@/batchJob/import/scanImport';
import type { RepairTool } from '@/editor/commands/command';
import type { Period } from '@/history/totals/period';
import type { CleanUpKind } from '@/workout/detectors/findings';
import type { ActivityType } from '@/workout/model/activity';

export type StackRouteParams = {
  PermissionIntro: undefined;
  WorkoutList: undefined;
  History: undefined;
  PeriodWorkouts: { period: Period; activityType?: ActivityType };
  WorkoutDetail: { workoutId: string };
  /** Without `workoutId` the editor creates a new workout. */
  Editor: {
    workoutId?: string;
    /** Opens a repair tool or the elevation options at once. */
    tool?: RepairTool | 'elevation';
    /** Preselects the other workout of a tool that takes two. */
    otherWorkoutId?: string;
    /** The switches that are on when Clean up opens. Without it, all are. */
    cleanUpKinds?: readonly CleanUpKind[];
    /** Imports a file that another app opened. */
    fileUri?: string;
  };
  /** Without params, the athlete picks the files. `fileUris` are those that another app opened. */
  Import: ImportFiles | { fileUris: readonly string[] } | undefined;
  SaveResult: undefined;
  Batch: undefined;
  ShareCard: { workoutId: string };
  Suggestions: undefined;
  Duplicates: { workoutIds: [string, string] };
  /** `originalKey` selects the original whose steps are shown. */
  Originals: { originalKey?: string } | undefined;
  Settings: undefined;
  Privacy: undefined;
  Restore: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRouteParams>;

export type ScreenProps<Name extends keyof StackRouteParams> = NativeStackScreenProps<
  StackRouteParams,
  Name
>;
