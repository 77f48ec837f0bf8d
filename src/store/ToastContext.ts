import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** Called when the toast times out or is replaced without its action having been pressed. */
  onTimeout?(): void;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
