import { useState } from 'react';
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
  const foldedKinds = editableKinds.filter((kind) => !openedKinds.includes(kind));
  const filledKinds = foldedKinds.filter((kind) => listFields(kind).some(hasContent));
  if (filledKinds.length > 0) setOpenedKinds([...openedKinds, ...filledKinds]);

  return {
    shownKinds: editableKinds.filter((kind) => openedKinds.includes(kind)),
    foldedKinds,
    showAll: () => setOpenedKinds(kinds),
  };
}
