import { useDeferredValue, useState } from 'react';
import type { FieldView, FormView } from '@/presentation/editor/describeForm';
import type { SampledMetricKind } from '@/workout/model/metric';

/** Almost every workout has one, so its row is never folded away. */
const ALWAYS_SHOWN_KINDS: readonly SampledMetricKind[] = ['heartRate'];

interface ShownKinds {
  shownKinds: readonly SampledMetricKind[];
  foldedKinds: readonly SampledMetricKind[];
  showAll: () => void;
}

/** Folds away the empty ones of `kinds`. A row that was shown stays, so that clearing it keeps the focus. */
export function useShownKinds(
  kinds: readonly SampledMetricKind[],
  fields: FormView['fields'],
): ShownKinds {
  const [openedKinds, setOpenedKinds] = useState(ALWAYS_SHOWN_KINDS);
  const listFields = (kind: SampledMetricKind): FieldView[] =>
    Object.values(fields).filter((field) => field.resetField === kind);
  // An average speed only repeats the pace.
  const hasContent = ({ id, text, error }: FieldView): boolean =>
    error !== undefined || (text !== '' && !(id === 'speed.avg' && fields.pace));

  const editableKinds = kinds.filter((kind) => listFields(kind).length > 0);
  const filledKinds = editableKinds.filter(
    (kind) => !openedKinds.includes(kind) && listFields(kind).some(hasContent),
  );
  if (filledKinds.length > 0) setOpenedKinds([...openedKinds, ...filledKinds]);
  // A file or a tool can add many rows at once, which React then mounts in short slices.
  const mountedKinds = useDeferredValue(openedKinds);

  return {
    shownKinds: editableKinds.filter((kind) => mountedKinds.includes(kind)),
    foldedKinds: editableKinds.filter((kind) => !mountedKinds.includes(kind)),
    showAll: () => setOpenedKinds(kinds),
  };
}
