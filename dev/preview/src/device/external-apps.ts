import type { IconName } from '@/components/ui';
import type { ExternalLinks, ShareSheet } from '@/device/external-apps';
import type { Speech } from '@/device/speech';
import { showToast } from './toasts';

function showAction(icon: IconName, title: string, body: string): Promise<void> {
  showToast({ id: title, icon, title, body });
  return Promise.resolve();
}

export function createExternalLinks(onOpenSettings: () => void): ExternalLinks {
  function openSettings(): Promise<void> {
    onOpenSettings();
    return showAction('settings', 'Settings', 'Location is now on and allowed');
  }

  return {
    openDialer: (phone) => showAction('call', 'Dialler', phone),
    openNavigation: ({ lat, lng }) => showAction('navigate', 'Maps', `${lat.toFixed(5)}, ${lng.toFixed(5)}`),
    openAppSettings: openSettings,
    openLocationSettings: openSettings,
  };
}

export const shareSheet: ShareSheet = { shareText: (text) => showAction('share-social', 'Share', text) };

export const speech: Speech = {
  speak: (text) => void showAction('volume-high', 'Spoken aloud', text),
  stop: () => Promise.resolve(),
};
