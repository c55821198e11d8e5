import { useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { parsePartTotals, type TotalTexts } from '@/presentation/repair/partTotals';
import type { TotalMetricKind, TotalsByKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';

export interface TypedTotals {
  texts: TotalTexts;
  errors: TotalTexts;
  /** The valid values that are not empty. */
  totals: TotalsByKind;
  isValid: boolean;
  changeText: (kind: TotalMetricKind, text: string) => void;
}

/** Holds the totals that the athlete types for one part of `content`. */
export function useTypedTotals(content: WorkoutContent): TypedTotals {
  const format = useDisplayFormat();
  const [texts, setTexts] = useState<TotalTexts>({});
  const { totals, errors } = parsePartTotals(texts, content, format);
  return {
    texts,
    errors,
    totals,
    isValid: Object.keys(errors).length === 0,
    changeText: (kind, text) => setTexts((current) => ({ ...current, [kind]: text })),
  };
}
