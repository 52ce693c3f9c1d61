import type { ReactNode } from 'react';
import { App } from '@/app';
import type { Services } from '@/services/create-services';
import { SystemOverlay } from './system-overlay';
import { ThemeStyle } from './theme-style';

export function PhonePage({ services, showToasts }: { services: Services; showToasts: boolean }): ReactNode {
  return (
    <>
      <ThemeStyle />
      <App services={services} />
      <SystemOverlay showToasts={showToasts} />
    </>
  );
}
