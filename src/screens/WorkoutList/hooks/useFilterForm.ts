import { useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { FilterSet } from '@/history/search/filter';
import { EMPTY_FILTER } from '@/history/search/filterWorkouts';
import {
  DURATION_UNIT,
  formatBoundTexts,
  parseBoundTexts,
  type BoundTexts,
  type ParsedBounds,
} from '@/presentation/history/filterBounds';
import { LONG_DISTANCE_UNITS, type DisplayUnit } from '@/workout/model/units';

const EMPTY_TEXTS: BoundTexts = { minText: '', maxText: '' };

export interface BoundsField extends ParsedBounds {
  unit: DisplayUnit;
  texts: BoundTexts;
  setTexts: (texts: BoundTexts) => void;
}

interface FilterForm {
  /** A pair of bounds that has an error keeps the values that were applied before. */
  filter: FilterSet;
  duration: BoundsField;
  distance: BoundsField;
  changeChoices: (changes: Partial<FilterSet>) => void;
  resetForm: () => void;
}

function useBoundsField(min: number | null, max: number | null, unit: DisplayUnit): BoundsField {
  const format = useDisplayFormat();
  const [texts, setTexts] = useState(() => formatBoundTexts(min, max, unit, format));
  const parsed = parseBoundTexts(texts, unit, format);
  return { ...(parsed.error ? { ...parsed, min, max } : parsed), unit, texts, setTexts };
}

export function useFilterForm(initialFilter: FilterSet): FilterForm {
  const { units } = useDisplayFormat();
  const [choices, setChoices] = useState(initialFilter);
  const { minDurSec, maxDurSec, minDistM, maxDistM } = choices;
  const duration = useBoundsField(minDurSec, maxDurSec, DURATION_UNIT);
  const distance = useBoundsField(minDistM, maxDistM, LONG_DISTANCE_UNITS[units]);

  return {
    filter: {
      ...choices,
      minDurSec: duration.min,
      maxDurSec: duration.max,
      minDistM: distance.min,
      maxDistM: distance.max,
    },
    duration,
    distance,
    changeChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    resetForm: () => {
      setChoices(EMPTY_FILTER);
      duration.setTexts(EMPTY_TEXTS);
      distance.setTexts(EMPTY_TEXTS);
    },
  };
}
