import React, { createContext, useState } from 'react';
import Toast from '@/components/common/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export const ToastProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Toast key={message} message={message} onDismiss={() => setMessage(null)} />
      )}
    </ToastContext>
  );
};

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
