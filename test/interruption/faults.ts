import type { StoreHarness } from '../nativeFakes/storeHarness';
import type { InterruptedCall, RecordedCall } from './interruptedJob';

/** What the athlete or the system can do to the phone. */
export interface Phone {
  harness: StoreHarness;
  /** Deletes one workout of that version in the health app, if it is there. */
  deleteVersion: (version: 'originals' | 'copies') => Promise<void>;
}

export interface Fault {
  name: string;
  /** Selects the calls at which the fault can make a difference. Without it, one run has it at all. */
  isRelevant?: (call: RecordedCall) => boolean;
  handleCall: (call: InterruptedCall, phone: Phone) => Promise<unknown>;
  /** Runs after the job, before the next launch. */
  handleEnd?: (phone: Phone) => unknown;
  /** Otherwise only the first and last rounds of a loop over the series are interrupted. */
  coversReadLoops?: boolean;
  isRecoveryKilled?: boolean;
  mayLeaveOrphans?: boolean;
}

export function killAfterCall({ runCall, kill }: InterruptedCall) {
  return runCall().then(kill, kill);
}

function createEventFault(
  name: string,
  causeEvent: (phone: Phone) => unknown,
  handleEnd?: Fault['handleEnd'],
): Fault {
  const handleCall: Fault['handleCall'] = async (call, phone) => {
    await causeEvent(phone);
    return call.runCall();
  };
  // The job first notices a change of the store at its next call of the store.
  return { name, isRelevant: (call) => call.isStoreCall, handleCall, handleEnd };
}

function createAccessFault(part: 'workout' | 'route'): Fault {
  return createEventFault(
    `${part} access is revoked`,
    ({ harness }) => harness.setAccess(part, false),
    ({ harness }) => harness.setAccess(part, true),
  );
}

/** A kill at any other call leaves the same state as one after the previous write. */
const KILL = { isRelevant: (call: RecordedCall) => call.isWrite, handleCall: killAfterCall };

const FAILED_WRITE: Fault = {
  name: 'the call takes effect and rejects',
  isRelevant: (call) => call.isWrite,
  handleCall: ({ runCall }) => runCall().finally(() => Promise.reject(new Error('EIO'))),
};

const SPENT_QUOTA = createEventFault(
  'the quota is spent',
  ({ harness }) => harness.setQuota(0),
  ({ harness }) => harness.setQuota(Infinity),
);

/** The faults after which a batch cannot know by itself whether an item was saved. */
export const BATCH_FAULTS: Fault[] = [
  { ...KILL, name: 'the app is killed' },
  FAILED_WRITE,
  SPENT_QUOTA,
];

export const FAULTS: Fault[] = [
  ...BATCH_FAULTS,
  {
    name: 'the call rejects',
    isRelevant: () => true,
    coversReadLoops: true,
    handleCall: () => Promise.reject(new Error('EIO')),
  },
  createEventFault('the original is deleted', (phone) => phone.deleteVersion('originals')),
  createEventFault('the copy is deleted', (phone) => phone.deleteVersion('copies')),
  {
    name: 'the root remounts',
    handleCall: ({ runCall, runner }) => {
      // This is all that a new React root does to the runner.
      void runner.recoverJobs();
      return runCall();
    },
  },
  createAccessFault('workout'),
  // HealthKit hides a route whose access ends during the delete, so it outlives its workout.
  { ...createAccessFault('route'), mayLeaveOrphans: true },
  {
    ...KILL,
    name: 'the app is killed and the original deleted',
    handleEnd: (phone) => phone.deleteVersion('originals'),
  },
  {
    ...KILL,
    name: 'the app is killed and the copy deleted',
    handleEnd: (phone) => phone.deleteVersion('copies'),
  },
  { ...KILL, name: 'the app is killed, and again during recovery', isRecoveryKilled: true },
];
