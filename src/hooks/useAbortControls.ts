import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Aborts the previous signal. */
  createSignal: () => AbortSignal;
  abortSignal: () => void;
}

/** For an operation that runs once at a time. Its signal also aborts when the component unmounts. */
export function useAbortControls(): AbortControls {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const abortSignal = (): void => controllerRef.current?.abort();

  const createSignal = (): AbortSignal => {
    abortSignal();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };

  return { createSignal, abortSignal };
}
