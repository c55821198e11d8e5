import React, { createContext, useDeferredValue, useState } from 'react';
import Toast, { type ToastAction } from '@/components/common/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (message: string, action?: ToastAction) => void;

interface ShownToast {
  id: number;
  message: string;
  action?: ToastAction;
}

interface ToastControls {
  showToast: ShowToast;
  hideToast: () => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export const ToastProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [latestToast, setToast] = useState<ShownToast | null>(null);
  // A toast often comes with a change of screen, which renders first.
  const toast = useDeferredValue(latestToast);
  const [controls] = useState<ToastControls>({
    showToast: (message, action) =>
      setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
    hideToast: () => setToast(null),
  });
  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          action={toast.action}
          onDismiss={controls.hideToast}
        />
      )}
    </ToastContext>
  );
};

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider').showToast;
}

export function useHideToast(): () => void {
  return useRequiredContext(ToastContext, 'ToastProvider').hideToast;
}
