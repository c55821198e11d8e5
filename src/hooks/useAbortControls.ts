import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Aborts the previous signal. */
  createSignal: () => AbortSignal;
  abortOperation: () => void;
}

/** For an operation that runs once at a time. Its signal also aborts when the component unmounts. */
export function useAbortControls(): AbortControls {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const abortOperation = (): void => controllerRef.current?.abort();

  const createSignal = (): AbortSignal => {
    abortOperation();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };

  return { createSignal, abortOperation };
}
