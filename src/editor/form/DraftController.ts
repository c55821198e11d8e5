import { describeForm, type FormView } from '@/presentation/editor/describeForm';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import { runTask } from '@/utils/task';
import type { SeriesMetricKind } from '@/workout/model/metric';
import type { WorkoutRecord } from '@/workout/model/workout';
import { buildChanges } from '../draft/buildChanges';
import type {
  DraftEdit,
  DraftHistory,
  DraftWorkout,
  EditContext,
  ResetTarget,
  ResizeEdit,
} from '../draft/draft';
import {
  rebaseHistory,
  recordEdit,
  recordRepair,
  recordRouteChange,
  removeCorrectedResize,
} from '../draft/draftHistory';
import type { RepairResult } from '../draft/repair';
import { resetValue } from '../draft/resetValue';
import { measureOverrunMs } from '../draft/resizeDraft';
import type { RouteChange } from '../draft/routeEdit';
import { createTextEdit, type TextEdit } from './createTextEdit';
import type { DraftForm, FieldId, FormContext } from './draftForm';
import { FIELD_IDS, getStatFieldIds } from './fields';
import {
  clearPendingTexts,
  clearTargetTexts,
  createForm,
  markTextsApplied,
  replaceHistory,
  setPendingText,
} from './formState';
import { validateRange } from './validateDraft';

/** Null cancels the edit. */
type OverrunAnswer = 'cut' | 'fit' | null;

/** Asks what happens to a recording that passes a new end. */
export interface OverrunPrompt {
  overrunMs: number;
  resolve: (mode: OverrunAnswer) => void;
}

export interface EditorState extends DraftForm {
  isApplying: boolean;
  overrunPrompt: OverrunPrompt | null;
}

export interface ControllerContext extends EditContext, FormContext {
  /** Called when a change throws. The draft stays as it was. */
  onError: (error: unknown) => void;
}

/** Holds the editor's state, and runs its asynchronous changes one at a time, in call order. */
export class DraftController {
  private readonly context: ControllerContext;
  private readonly listeners = new Set<() => void>();
  private state: EditorState;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(draft: DraftWorkout, context: ControllerContext) {
    this.context = context;
    this.state = { ...createForm(draft), isApplying: false, overrunPrompt: null };
  }

  readonly getState = (): EditorState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getView(): FormView {
    return describeForm(this.state, this.context);
  }

  typeText(fieldId: FieldId, text: string): void {
    this.setState(setPendingText(this.state, fieldId, text, this.context));
  }

  async commitField(fieldId: FieldId): Promise<void> {
    if (fieldId in this.state.pendingTexts) await this.enqueue(() => this.applyTexts([fieldId]));
  }

  /** Applies all valid pending text. Resolves false if an error remains or a prompt is canceled. */
  async commitFields(): Promise<boolean> {
    return (await this.enqueue(() => this.applyAllTexts())) ?? false;
  }

  /** Applies all pending text, and resolves what to save. Null if Save is blocked. */
  prepareChanges(): Promise<WorkoutChanges | null> {
    return this.enqueue(async () =>
      (await this.applyAllTexts())
        ? runTask(
            buildChanges(this.state.history.draft, this.context.capabilities),
            this.context.yieldControl,
          )
        : null,
    );
  }

  applyEdit(edit: DraftEdit): Promise<void> {
    return this.changeHistory((history) =>
      runTask(recordEdit(history, edit, this.context.capabilities), this.context.yieldControl),
    );
  }

  pickEnd(endMs: number): Promise<void> {
    return this.changeHistory(async ({ draft: { content } }) => {
      const { startMs } = content;
      const isValid = validateRange({ startMs, endMs }) === null;
      this.setState({ pendingEndMs: isValid ? null : endMs });
      if (!isValid || endMs === content.endMs) return null;
      return this.recordResize({ type: 'end', elapsedMs: endMs - startMs, mode: 'keep' });
    });
  }

  resetTarget(target: ResetTarget): Promise<void> {
    this.setState(clearTargetTexts(this.state, target));
    return this.changeHistory((history) =>
      runTask(resetValue(history, target, this.context.capabilities), this.context.yieldControl),
    );
  }

  /** Removes a recorded series. Figures that were typed for it become manual figures. */
  async removeRecording(kind: SeriesMetricKind): Promise<void> {
    await this.enqueue(async () => {
      const edit: DraftEdit = { type: 'removeRecording', kind };
      const history = await runTask(
        recordEdit(this.state.history, edit, this.context.capabilities),
        this.context.yieldControl,
      );
      const unscalableKinds = this.state.unscalableKinds.filter((other) => other !== kind);
      if (history) this.setState({ history, unscalableKinds });
      await this.applyTexts(getStatFieldIds(kind));
    });
  }

  applyRouteChange(change: RouteChange): Promise<void> {
    return this.changeHistory((history) =>
      runTask(
        recordRouteChange(history, change, this.context.capabilities),
        this.context.yieldControl,
      ),
    );
  }

  applyRepair(result: RepairResult): Promise<void> {
    return this.changeHistory((history) =>
      runTask(recordRepair(history, result, this.context.capabilities), this.context.yieldControl),
    );
  }

  undoAction(): Promise<void> {
    return this.changeHistory(async ({ lastAction }) => lastAction?.previousHistory ?? null);
  }

  /** Replaces the original with a newer read of it, and keeps the edits. */
  replaceOriginal(record: WorkoutRecord): Promise<void> {
    return this.changeHistory((history) =>
      runTask(rebaseHistory(history, record, this.context.capabilities), this.context.yieldControl),
    );
  }

  private setState(changes: Partial<EditorState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  /** Resolves null if `runChange` rejects. */
  private enqueue<Result>(runChange: () => Promise<Result>): Promise<Result | null> {
    const result = this.queue.then(async () => {
      this.setState({ isApplying: true });
      try {
        return await runChange();
      } catch (error) {
        this.context.onError(error);
        return null;
      } finally {
        this.setState({ isApplying: false });
      }
    });
    this.queue = result;
    return result;
  }

  /** Applies the text that is pending now, then `computeHistory`, where null means no change. */
  private async changeHistory(
    computeHistory: (history: DraftHistory) => Promise<DraftHistory | null>,
  ): Promise<void> {
    const pendingIds = FIELD_IDS.filter((fieldId) => fieldId in this.state.pendingTexts);
    await this.enqueue(async () => {
      await this.applyTexts(pendingIds);
      const history = await computeHistory(this.state.history);
      if (history) this.setState(replaceHistory(this.state, history, this.context));
    });
  }

  private async requestOverrunMode(overrunMs: number): Promise<OverrunAnswer> {
    const mode = await new Promise<OverrunAnswer>((resolve) =>
      this.setState({ overrunPrompt: { overrunMs, resolve }, isApplying: false }),
    );
    this.setState({ overrunPrompt: null, isApplying: true });
    return mode;
  }

  /** Prompts if `edit` ends the workout before its recording ends. Resolves null on cancel. */
  private async recordResize(edit: ResizeEdit): Promise<DraftHistory | null> {
    const history = await runTask(
      removeCorrectedResize(this.state.history, edit, this.context.capabilities),
      this.context.yieldControl,
    );
    const overrunMs = await runTask(
      measureOverrunMs(history.draft, edit),
      this.context.yieldControl,
    );
    const mode = overrunMs > 0 ? await this.requestOverrunMode(overrunMs) : edit.mode;
    return (
      mode &&
      runTask(
        recordEdit(history, { ...edit, mode }, this.context.capabilities),
        this.context.yieldControl,
      )
    );
  }

  private recordTextEdit({ edit, resetTarget }: TextEdit): Promise<DraftHistory | null> {
    const { history } = this.state;
    if (resetTarget)
      return runTask(
        resetValue(history, resetTarget, this.context.capabilities),
        this.context.yieldControl,
      );
    return 'mode' in edit
      ? this.recordResize(edit)
      : runTask(recordEdit(history, edit, this.context.capabilities), this.context.yieldControl);
  }

  private async applyAllTexts(): Promise<boolean> {
    const isConfirmed = await this.applyTexts(FIELD_IDS);
    return isConfirmed && this.getView().firstInvalidFieldId === null;
  }

  /** Resolves false if a prompt was canceled, which discards the text that caused it. */
  private async applyTexts(fieldIds: readonly FieldId[]): Promise<boolean> {
    for (const fieldId of fieldIds) {
      const textEdit = createTextEdit(fieldId, this.state, this.context);
      if (!textEdit) continue;
      const { edit, texts } = textEdit;
      const history = await this.recordTextEdit(textEdit);
      if (history) {
        this.setState(markTextsApplied(this.state, history, texts, this.context.capabilities));
      } else if (edit.type === 'stats') {
        this.setState({ unscalableKinds: [...this.state.unscalableKinds, edit.kind] });
      } else {
        this.setState(clearPendingTexts(this.state, [fieldId]));
        return false;
      }
    }
    return true;
  }
}
