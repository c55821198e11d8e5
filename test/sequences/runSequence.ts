import { isDeepStrictEqual } from 'node:util';
import { applyCommand } from '@/editor/commands/applyCommand';
import { getCommandField, type DraftCommand } from '@/editor/commands/command';
import { createDraft } from '@/editor/draft/createDraft';
import type { DraftWorkout } from '@/editor/draft/draft';
import {
  addVersion,
  createHistory,
  selectVersion,
  type DraftHistory,
} from '@/editor/history/draftHistory';
import { insertCommand } from '@/editor/history/insertCommand';
import { getCurrentValues } from '@/editor/history/replay';
import { getFieldReset, listCommandsWithout } from '@/editor/history/resetField';
import { getPartName } from '@/presentation/format/textFormat';
import { reviewSave } from '@/presentation/saving/reviewSave';
import { completeTask, skipYield } from '@/utils/task';
import { getOutsideDataMs } from '@/workout/edits/outsideData';
import type { TotalMetricKind } from '@/workout/model/metric';
import { TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { getSamples } from '@/workout/series/contentSeries';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createRandomSource, type RandomSource } from '@dev/sampleData/random';
import { METRIC_FORMAT } from '../builders/formats';
import { saveAndRead } from '../builders/sourceWorkouts';
import { pickItem } from './pickItem';
import { COMMAND_FACTORIES } from './randomCommands';
import { isClose, listChangedParts, listConcernedParts, WORKOUT_RULES } from './workoutRules';

const MAX_ACTION_COUNT = 8;

export const HISTORY_RULES = {
  untouched: 'what a command does not concern is identical',
  reset: 'Reset gives the draft of the other commands alone',
  resetOffer: 'a Reset that is offered can be replayed',
  resetValue: 'Reset gives the value that its link shows',
  undo: 'Undo gives the previous draft',
  redo: 'Redo gives the undone draft',
  readBack: 'the saved workout reads back with the draft’s times, and each total not named as lost',
  kept: '“Kept as recorded” names only what reads back as recorded',
};

/** Called for each check of a rule, with whether it held. */
type RuleReporter = (rule: string, isMet: boolean) => void;

function checkWorkoutRules(inputs: WorkoutContent[], output: WorkoutContent, report: RuleReporter) {
  for (const [rule, isMet] of Object.entries(WORKOUT_RULES)) {
    report(rule, isMet(output, 1) || !inputs.every((input) => isMet(input, 0.5)));
  }
}

function checkCommand(
  before: DraftWorkout,
  command: DraftCommand,
  after: DraftWorkout,
  report: RuleReporter,
) {
  const inputs = [before.content, command.track ?? command.record?.content].filter(Boolean);
  checkWorkoutRules(inputs, after.content, report);
  if (command.type === 'split') checkWorkoutRules(inputs, after.secondPart!, report);
  const concernedParts = listConcernedParts(command);
  if (!concernedParts) return;
  report(
    HISTORY_RULES.untouched,
    listChangedParts(before.content, after.content).every((part) => concernedParts.includes(part)),
  );
}

/** Applies `commands` without a history, and checks each. */
function applyCommands(
  base: DraftWorkout,
  commands: readonly DraftCommand[],
  capabilities: StoreCapabilities,
  report: RuleReporter,
) {
  return commands.reduce((before, command) => {
    const after = completeTask(applyCommand(before, command, capabilities))!;
    checkCommand(before, command, after, report);
    return after;
  }, base);
}

function runReset(
  history: DraftHistory,
  getRandom: RandomSource,
  capabilities: StoreCapabilities,
  report: RuleReporter,
) {
  const field = pickItem(
    [...history.commands.map(getCommandField).filter(Boolean), 'distance'],
    getRandom,
  );
  const reset = getFieldReset(history, field);
  if (!reset?.isAvailable) return null;
  const commands = listCommandsWithout(history.commands, field);
  const result = completeTask(addVersion(history, commands, capabilities));
  report(HISTORY_RULES.resetOffer, result !== null);
  if (!result) return null;
  report(
    HISTORY_RULES.reset,
    isDeepStrictEqual(
      result.draft,
      applyCommands(history.base.draft, commands, capabilities, report),
    ),
  );
  if (reset.previousValues?.[field])
    report(
      HISTORY_RULES.resetValue,
      isClose(getCurrentValues(result)[field], reset.previousValues[field], 1e-9) ||
        field === 'timeZone',
    );
  return result;
}

function runUndo(
  history: DraftHistory,
  drafts: DraftWorkout[],
  capabilities: StoreCapabilities,
  report: RuleReporter,
) {
  const undone = completeTask(selectVersion(history, history.versionIndex - 1, capabilities));
  if (!undone) return null;
  report(HISTORY_RULES.undo, isDeepStrictEqual(undone.draft, drafts[undone.versionIndex]));
  report(
    HISTORY_RULES.redo,
    isDeepStrictEqual(
      completeTask(selectVersion(undone, history.versionIndex, capabilities))?.draft,
      history.draft,
    ),
  );
  return undone;
}

async function checkSave(
  { content, originals }: DraftWorkout,
  capabilities: StoreCapabilities,
  report: RuleReporter,
) {
  const { content: saved } = await saveAndRead(content, capabilities);
  const { losses } = completeTask(normalizeForStore(content, capabilities));
  const isTotalSaved = (kind: TotalMetricKind) =>
    !content.totals[kind] ||
    !capabilities.getMetricStorage(content.activityType, kind) ||
    losses.some(({ type }) => type === kind) ||
    Math.abs((saved.totals[kind] ?? 0) - content.totals[kind]) <= 0.5;
  report(
    HISTORY_RULES.readBack,
    saved.startMs === content.startMs &&
      getActiveMs(saved) === getActiveMs(content) &&
      TOTAL_METRIC_KINDS.every(isTotalSaved),
  );
  if (getOutsideDataMs(content) === 0) checkWorkoutRules([content], saved, report);
  if (originals.length > 1) return;

  const { diff } = await reviewSave(
    new InMemoryHealthStore({ capabilities }),
    { outputs: [content], originals },
    METRIC_FORMAT,
    skipYield,
  );
  const listValues = (workout: WorkoutContent, part) =>
    part === 'route'
      ? workout.route.map(({ lat }) => lat)
      : getSamples(workout, part).map(({ value }) => value);
  const keptParts = WORKOUT_PARTS.filter((part) => diff?.keptNames.includes(getPartName(part)));
  report(
    HISTORY_RULES.kept,
    keptParts.every((part) =>
      isDeepStrictEqual(listValues(saved, part), listValues(originals[0].content, part)),
    ),
  );
}

/** Runs the random sequence of `seed` on `record` and saves the result. Resolves its commands. */
export async function runSequence(
  record: WorkoutRecord,
  seed: number,
  capabilities: StoreCapabilities,
  report: RuleReporter,
) {
  const getRandom = createRandomSource(seed);
  let history = createHistory(completeTask(createDraft(record, capabilities)), capabilities);
  const drafts = [history.draft];
  const runAction = (choice: number) => {
    if (choice < 0.12) return runUndo(history, drafts, capabilities, report);
    if (choice < 0.27) return runReset(history, getRandom, capabilities, report);
    const command = pickItem(Object.values(COMMAND_FACTORIES), getRandom)(
      history.draft,
      getRandom,
      capabilities,
    );
    return (
      command && completeTask(addVersion(history, insertCommand(history, command), capabilities))
    );
  };
  for (let actionCount = getRandom(2, MAX_ACTION_COUNT); actionCount > 0; actionCount -= 1) {
    history = runAction(getRandom(0, 1)) ?? history;
    drafts[history.versionIndex] = history.draft;
  }
  await checkSave(
    applyCommands(history.base.draft, history.commands, capabilities, report),
    capabilities,
    report,
  );
  return history.commands;
}
