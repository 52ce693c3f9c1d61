import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { IconDisc } from '@/components/ui';
import { dismissToast, type Toast, useToastStore } from '../device/toasts';

/** The status bar, the toasts and the navigation bar, above the app and its modals. */
export function SystemOverlay({ showToasts }: { showToasts: boolean }): ReactNode {
  const { toasts } = useToastStore();
  return (
    <div className="pointer-events-none fixed inset-0 z-[10000] flex flex-col text-caption text-text">
      <div aria-hidden className="flex h-[var(--status-bar-height)] items-center gap-1 px-6">
        <span className="grow font-medium">9:30</span>
        <Ionicons color="currentColor" name="cellular" size={13} />
        <Ionicons color="currentColor" name="battery-full" size={18} />
      </div>
      <div role="log" aria-label="System notifications" className="flex grow flex-col gap-1.5 px-3">
        {showToasts && toasts.map((toast) => <ToastCard key={toast.id} {...toast} />)}
      </div>
      <div className="flex h-[var(--navigation-bar-height)] items-center justify-center">
        <div className="h-1 w-24 rounded-full bg-text-muted" />
      </div>
    </div>
  );
}

function ToastCard({ id, icon, title, body, onClick }: Toast): ReactNode {
  return (
    <div
      className="pointer-events-auto flex cursor-pointer items-center gap-2.5 rounded-card border border-border bg-surface px-3 py-2 shadow-lg"
      onClick={() => {
        dismissToast(id);
        onClick?.();
      }}
    >
      <IconDisc icon={icon} size={30} />
      <div className="min-w-0 break-words">
        <p className="font-semibold">{title}</p>
        <p className="whitespace-pre-line text-text-muted">{body}</p>
      </div>
    </div>
  );
}
