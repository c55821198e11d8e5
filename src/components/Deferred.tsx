import type React from 'react';
import { useDeferredValue } from 'react';

interface DeferredProps {
  /** Holds the space of `children` until they are rendered. */
  fallback?: React.ReactNode;
  children: React.ReactNode;
}

/** Mounts `children` in a later render, which React divides into short slices. */
const Deferred: React.FC<DeferredProps> = ({ fallback, children }) =>
  useDeferredValue(true, false) ? children : fallback;

export default Deferred;
