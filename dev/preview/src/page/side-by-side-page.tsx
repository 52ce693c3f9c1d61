import { TEST_LOGINS } from '@tipahiya/dev-server/test-logins';
import { type Role, ROLES } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { Logo } from '@/components/artwork';
import { ThemeStyle } from './theme-style';

export const SIDE_BY_SIDE_MIN_WIDTH = 820;
const ROLE_TITLES: Record<Role, string> = { rider: 'Rider', driver: 'Driver' };

export function SideBySidePage(): ReactNode {
  return (
    <div className="flex grow overflow-auto bg-map-land text-body text-text">
      <ThemeStyle />
      <main className="m-auto flex items-center gap-8 p-4">
        <header className="hidden w-60 flex-col gap-3 min-[1100px]:flex">
          <Logo size={56} />
          <h1 className="text-display font-bold">Tipahiya</h1>
          <p>Sign in on both phones. Go online as the driver, then book a ride as the rider.</p>
          <p className="text-caption text-text-muted">
            This is the phone app in a browser. The streets, the GPS, the camera and the notifications are
            simulated.
          </p>
        </header>
        {ROLES.map((role) => (
          <PhoneFrame key={role} role={role} />
        ))}
      </main>
    </div>
  );
}

function PhoneFrame({ role }: { role: Role }): ReactNode {
  const query = new URLSearchParams(window.location.search);
  query.set('phone', role);
  const { name, phone } = TEST_LOGINS[role];
  return (
    <figure className="flex flex-col items-center gap-3">
      <div className="rounded-[36px] bg-on-accent p-2 shadow-xl ring-1 ring-disabled">
        <iframe
          title={`${ROLE_TITLES[role]} phone`}
          src={`?${query.toString()}`}
          className="h-[clamp(560px,100vh_-_110px,780px)] w-[360px] rounded-sheet bg-surface"
        />
      </div>
      <figcaption className="text-center">
        <p className="font-semibold">{name}</p>
        <p className="text-text-muted">
          Number <b className="select-all text-text">{phone.replace(/^\+91/, '')}</b>, code{' '}
          <b className="select-all text-text">{TEST_LOGINS.code}</b>
        </p>
      </figcaption>
    </figure>
  );
}
