import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useOnForeground } from './useOnForeground';

/** Returns the time of the last return to the foreground, so "Today" is right after a night away. */
export function useNowMs(): number {
  const { getNowMs } = useServices();
  const [nowMs, setNowMs] = useState(getNowMs);
  const handleForeground = useCallback(() => setNowMs(getNowMs()), [getNowMs]);
  useOnForeground(handleForeground);
  return nowMs;
}
