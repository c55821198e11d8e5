import { useState } from 'react';
import type { ParsedText } from '@/presentation/format/inputErrors';

interface TypedTextOptions {
  value: number | null;
  /** Shown while nothing is being typed. */
  valueText: string;
  parseText: (text: string) => ParsedText;
  onChange: (value: number | null) => void;
}

export interface TypedText {
  isValid: boolean;
  isTyping: boolean;
  /** Null until the field has lost the focus, since half-typed text is not yet wrong. */
  error: string | null;
  inputProps: {
    text: string;
    hasError: boolean;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
}

/** The text of a field that sets `value` with each valid keystroke. Any other change replaces it. */
export function useTypedText({
  value,
  valueText,
  parseText,
  onChange,
}: TypedTextOptions): TypedText {
  const [typed, setTyped] = useState<(ParsedText & { text: string; isBlurred: boolean }) | null>(
    null,
  );
  if (typed && typed.value !== value) setTyped(null);

  const handleChangeText = (text: string): void => {
    const parsed = parseText(text);
    setTyped({
      text,
      error: parsed.error,
      value: parsed.error ? value : parsed.value,
      isBlurred: false,
    });
    if (!parsed.error) onChange(parsed.value);
  };
  const error = typed?.isBlurred ? typed.error : null;
  return {
    isValid: !typed?.error,
    isTyping: typed?.isBlurred === false,
    error,
    inputProps: {
      text: typed?.text ?? valueText,
      hasError: error !== null,
      onChangeText: handleChangeText,
      onBlur: () => setTyped(typed?.error ? { ...typed, isBlurred: true } : null),
    },
  };
}
