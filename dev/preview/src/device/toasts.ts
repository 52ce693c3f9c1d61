import { create } from 'zustand';
import type { IconName } from '@/components/ui';

const TOAST_DURATION_MS = 4000;

export interface Toast {
  id: string;
  icon: IconName;
  title: string;
  body: string;
  onClick?: () => void;
}

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

function removeToasts(predicate: (toast: Toast) => boolean): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => !predicate(toast)) }));
}

export function dismissToast(toastId: string): void {
  removeToasts((toast) => toast.id === toastId);
}

/** Shows what a phone would do outside the app. A toast replaces one with the same id. */
export function showToast(newToast: Toast): void {
  dismissToast(newToast.id);
  useToastStore.setState(({ toasts }) => ({ toasts: [...toasts, newToast] }));
  setTimeout(() => removeToasts((toast) => toast === newToast), TOAST_DURATION_MS);
}
