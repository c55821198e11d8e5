import { useCallback, useEffect, useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { parseCutOffset } from '@/presentation/repair/cutPoints';
import { clampValue } from '@/utils/math';
import { formatElapsedTime } from '@/utils/numberFormat';

/** Text that is empty, or ends like "52:" or "52:1", is not yet wrong while it is being typed. */
const INCOMPLETE_TIME_PATTERN = /^$|:\d?$/;

interface CutPointOptions {
  /** Names the text field. */
  label: string;
  handleLabel: string;
  /** Changes when the control is given to another moment, which discards the typed text. */
  momentKey?: string;
  offsetSec: number;
  minSec: number;
  maxSec: number;
  /** Must be stable. */
  onChange: (offsetSec: number) => void;
}

/** One moment on the timeline, which a handle and a text field both control. */
export interface CutPoint extends Omit<CutPointOptions, 'onChange'> {
  text: string;
  isValid: boolean;
  error: string | null;
  moveTo: (offsetSec: number) => void;
  changeText: (text: string) => void;
  commitText: () => void;
}

interface TypedText {
  text: string;
  isIncomplete: boolean;
}

export function useCutPoint(options: CutPointOptions): CutPoint {
  const { momentKey, offsetSec, minSec, maxSec, onChange } = options;

  const format = useDisplayFormat();
  const [typed, setTyped] = useState<TypedText | null>(null);
  const [typedKey, setTypedKey] = useState(momentKey);
  if (typedKey !== momentKey) {
    setTypedKey(momentKey);
    setTyped(null);
  }
  const { value, error } = typed
    ? parseCutOffset(typed.text, minSec, maxSec, format)
    : { value: null, error: null };

  // Text also becomes valid when another cut point moves `minSec` or `maxSec`.
  useEffect(() => {
    if (value !== null) onChange(value);
  }, [value, onChange]);

  const moveTo = useCallback(
    (nextOffsetSec: number) => {
      setTyped(null);
      onChange(clampValue(nextOffsetSec, minSec, maxSec));
    },
    [onChange, minSec, maxSec, setTyped],
  );
  const changeText = (text: string): void =>
    setTyped({ text, isIncomplete: INCOMPLETE_TIME_PATTERN.test(text) });
  const commitText = (): void =>
    setTyped(typed && error ? { ...typed, isIncomplete: false } : null);

  return {
    ...options,

    text: typed?.text ?? formatElapsedTime(offsetSec, true),
    isValid: error === null,
    error: typed?.isIncomplete ? null : error,
    moveTo,
    changeText,
    commitText,
  };
}
