import React, { createContext, useCallback, useState } from 'react';
import Toast, { type ToastAction } from '@/components/common/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (message: string, action?: ToastAction) => void;

interface ShownToast {
  id: number;
  message: string;
  action?: ToastAction;
}

const ToastContext = createContext<ShowToast | null>(null);

export const ToastProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [toast, setToast] = useState<ShownToast | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, action) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
    [],
  );
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          action={toast.action}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
};

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
