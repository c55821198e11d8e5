import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { YieldControl } from '@/types/time';
import { createPromiseQueue } from '@/utils/promiseQueue';
import { Subscribable } from '@/utils/Subscribable';
import { runTask, type Task } from '@/utils/task';
import type { SeriesMetricKind } from '@/workout/model/metric';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { DraftCommand, EditorField, ResizeCommand } from '../commands/command';
import type { DraftWorkout } from '../draft/draft';
import { getOverrunMs } from '../draft/resizeDraft';
import {
  addVersion,
  replaceOriginal,
  replayInHistory,
  selectVersion,
  type DraftHistory,
} from '../history/draftHistory';
import { insertCommand } from '../history/insertCommand';
import { getFieldReset, listCommandsWithout } from '../history/resetField';
import { createTextEdit, type TextEdit } from './createTextEdit';
import type { DraftForm, FieldId, FormContext } from './draftForm';
import { FIELD_IDS, getStatFieldIds } from './fields';
import {
  clearFieldTexts,
  clearPendingTexts,
  createForm,
  hasPendingInput,
  markTextsApplied,
  replaceHistory,
  setPendingText,
} from './formState';
import { previewForm } from './previewForm';
import { findFirstInvalidField, validateDraft, validateRange } from './validateDraft';

/** A change that finishes sooner has no busy state, which would only flicker and cost two renders. */
const BUSY_DELAY_MS = 200;

/** Null cancels the command. */
type OverrunAnswer = 'cut' | 'fit' | null;

/** Asks what happens to a recording that passes a new end. */
export interface OverrunPrompt {
  overrunMs: number;
  resolve: (mode: OverrunAnswer) => void;
}

export interface EditorState extends DraftForm {
  /** True once the current change has run for `BUSY_DELAY_MS`. */
  isBusy: boolean;
  overrunPrompt: OverrunPrompt | null;
}

export interface ControllerContext extends FormContext {
  yieldControl: YieldControl;
  /** Called when a change cannot be made. The draft stays as it was. */
  onError: (error: unknown) => void;
}

/** Holds the editor's state, and runs its asynchronous changes one at a time, in call order. */
export class DraftController extends Subscribable {
  readonly context: ControllerContext;
  private readonly runInQueue = createPromiseQueue();
  private state: EditorState;
  private busyTimeoutId?: ReturnType<typeof setTimeout>;

  constructor(draft: DraftWorkout, context: ControllerContext) {
    super();
    this.context = context;
    this.state = {
      ...createForm(draft, context.capabilities),
      isBusy: false,
      overrunPrompt: null,
    };
  }

  readonly getState = (): EditorState => this.state;

  findInvalidField(): FieldId | null {
    return findFirstInvalidField(
      validateDraft(this.state, previewForm(this.state, this.context), this.context),
    );
  }

  typeText(fieldId: FieldId, text: string): void {
    this.setState(setPendingText(this.state, fieldId, text, this.context));
  }

  async commitField(fieldId: FieldId): Promise<void> {
    if (fieldId in this.state.pendingTexts)
      await this.enqueueChange(() => this.applyTexts([fieldId]));
  }

  /** Applies all valid pending text. Resolves false if an error remains or a prompt is canceled. */
  async commitFields(): Promise<boolean> {
    const isApplied = await this.enqueueChange(() => this.applyTexts(FIELD_IDS));
    return isApplied === true && this.findInvalidField() === null;
  }

  /** Applies all pending text, and resolves what to save. Null if Save is blocked. */
  async prepareChanges(): Promise<WorkoutChanges | null> {
    if (!(await this.commitFields())) return null;
    const { content, secondPart, originals } = this.state.history.draft;
    return { outputs: secondPart ? [content, secondPart] : [content], originals };
  }

  applyCommand(command: DraftCommand): Promise<void> {
    return this.changeHistory((history) => this.setCommands(insertCommand(history, command)));
  }

  /** An end that was picked while it lay before the start applies once the start is before it. */
  async pickStart(startMs: number): Promise<void> {
    const { pendingEndMs: endMs } = this.state;
    await this.applyCommand({ type: 'start', startMs });
    if (endMs !== null) await this.pickEnd(endMs);
  }

  pickEnd(endMs: number): Promise<void> {
    return this.changeHistory(async ({ draft: { content } }) => {
      const { startMs } = content;
      const isValid = validateRange({ startMs, endMs }) === null;
      this.setState({ pendingEndMs: isValid ? null : endMs });
      if (!isValid || endMs === content.endMs) return null;
      return this.applyResize({ type: 'end', elapsedMs: endMs - startMs, mode: 'keep' });
    });
  }

  resetField(field: EditorField): Promise<void> {
    this.setState(clearFieldTexts(this.state, field));
    return this.changeHistory(async (history) =>
      getFieldReset(history, field)
        ? this.setCommands(listCommandsWithout(history.commands, field))
        : null,
    );
  }

  /** Removes a recorded series. Values that were typed for it become its summary. */
  async removeRecording(kind: SeriesMetricKind): Promise<void> {
    await this.enqueueChange(async () => {
      const { activityType } = this.state.history.draft.content;
      const command: DraftCommand = {
        type: 'stats',
        kind,
        stats: {},
        isRecordingRemoved: true,
        activityType,
      };
      const history = await this.setCommands(insertCommand(this.state.history, command));
      this.setState({ history });
      await this.applyTexts(getStatFieldIds(kind));
    });
  }

  /** Takes back input that is not applied yet, or else the last change. */
  async undo(): Promise<void> {
    await this.enqueueChange(async () => {
      if (hasPendingInput(this.state)) this.setState(clearPendingTexts(this.state, FIELD_IDS));
      else await this.stepVersion(-1);
    });
  }

  async redo(): Promise<void> {
    await this.enqueueChange(() => this.stepVersion(1));
  }

  /** Replaces an original with a newer read of it, and replays the commands. */
  replaceOriginal(record: WorkoutRecord): Promise<void> {
    return this.changeHistory((history) =>
      this.runEditTask(replaceOriginal(history, record, this.context.capabilities)),
    );
  }

  private setState(changes: Partial<EditorState>): void {
    this.state = { ...this.state, ...changes };
    this.notifyListeners();
  }

  private startBusyTimer(): void {
    this.busyTimeoutId = setTimeout(() => this.setState({ isBusy: true }), BUSY_DELAY_MS);
  }

  private stopBusyTimer(): void {
    clearTimeout(this.busyTimeoutId);
    if (this.state.isBusy) this.setState({ isBusy: false });
  }

  private runEditTask<Result>(task: Task<Result>): Promise<Result> {
    return runTask(task, this.context.yieldControl);
  }

  /** Resolves null if `runChange` rejects. */
  private enqueueChange<Result>(runChange: () => Promise<Result>): Promise<Result | null> {
    return this.runInQueue(async () => {
      this.startBusyTimer();
      try {
        return await runChange();
      } catch (error) {
        this.context.onError(error);
        return null;
      } finally {
        this.stopBusyTimer();
      }
    });
  }

  /** Applies the text that is pending now, then `computeHistory`, where null means no change. */
  private async changeHistory(
    computeHistory: (history: DraftHistory) => Promise<DraftHistory | null>,
  ): Promise<void> {
    const pendingIds = FIELD_IDS.filter((fieldId) => fieldId in this.state.pendingTexts);
    await this.enqueueChange(async () => {
      await this.applyTexts(pendingIds);
      const history = await computeHistory(this.state.history);
      if (history) this.setState(replaceHistory(this.state, history, this.context));
    });
  }

  private async stepVersion(offset: 1 | -1): Promise<void> {
    const { history } = this.state;
    const selected = await this.runEditTask(
      selectVersion(history, history.versionIndex + offset, this.context.capabilities),
    );
    if (selected) this.setState(replaceHistory(this.state, selected, this.context));
  }

  private async setCommands(commands: readonly DraftCommand[]): Promise<DraftHistory> {
    const history = await this.runEditTask(
      addVersion(this.state.history, commands, this.context.capabilities),
    );
    if (!history)
      throw new Error(
        `commands (${commands.map(({ type }) => type).join(', ')}) cannot be applied`,
      );
    return history;
  }

  /** Prompts if `command` ends the workout before its recording ends. Resolves null on cancel. */
  private async applyResize(command: ResizeCommand): Promise<DraftHistory | null> {
    const { history } = this.state;
    const commands = insertCommand(history, command);
    const earlierCommands = commands.slice(0, commands.indexOf(command));
    const { draft } = await this.runEditTask(
      replayInHistory(history, earlierCommands, this.context.capabilities),
    );
    const overrunMs = getOverrunMs(draft, command);
    if (overrunMs === 0 || command.type === 'pace') return this.setCommands(commands);

    this.stopBusyTimer();
    const mode = await new Promise<OverrunAnswer>((resolve) =>
      this.setState({ overrunPrompt: { overrunMs, resolve } }),
    );
    this.setState({ overrunPrompt: null });
    this.startBusyTimer();
    return mode && this.setCommands(insertCommand(history, { ...command, mode }));
  }

  private applyTextEdit({ command, resetField }: TextEdit): Promise<DraftHistory | null> {
    const { history } = this.state;
    if (resetField) return this.setCommands(listCommandsWithout(history.commands, resetField));
    if ('mode' in command) return this.applyResize(command);
    return this.setCommands(insertCommand(history, command));
  }

  /** Resolves false if a prompt was canceled, which discards the text that caused it. */
  private async applyTexts(fieldIds: readonly FieldId[]): Promise<boolean> {
    for (const fieldId of fieldIds) {
      const textEdit = createTextEdit(fieldId, this.state, this.context);
      if (!textEdit) continue;
      const history = await this.applyTextEdit(textEdit);
      if (!history) {
        this.setState(clearPendingTexts(this.state, [fieldId]));
        return false;
      }
      this.setState(markTextsApplied(this.state, history, textEdit.texts));
    }
    return true;
  }
}
