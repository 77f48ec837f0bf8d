import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext, type Toast } from '@/store/ToastContext';

import { ToastView } from './ToastView';

const TOAST_TIMEOUT_MS = 5000;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const onTimeoutRef = useRef<Toast['onTimeout']>(undefined);

  const replaceToast = useCallback((nextToast: Toast | null) => {
    onTimeoutRef.current?.();
    onTimeoutRef.current = nextToast?.onTimeout;
    setToast(nextToast);
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => replaceToast(null), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, replaceToast]);

  function handleActionPress(): void {
    onTimeoutRef.current = undefined;
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={replaceToast}>
      {children}
      {toast && <ToastView toast={toast} onActionPress={handleActionPress} />}
    </ToastContext>
  );
}
