import type { DriverProfile, Verification } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type IconName, type Tone } from '@/components/ui';

type ProfileState = Verification | 'incomplete';

const APPEARANCES: Record<ProfileState, { tone: Tone; icon: IconName }> = {
  incomplete: { tone: 'info', icon: 'id-card' },
  pending: { tone: 'warning', icon: 'hourglass' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'error', icon: 'alert-circle' },
};

/** A pending profile has no photo if the upload failed after the other fields were saved. */
export function getProfileState(profile: DriverProfile | null): ProfileState {
  if (profile === null) return 'incomplete';
  return profile.verification === 'pending' && profile.photoUrl === null
    ? 'incomplete'
    : profile.verification;
}

export function VerificationBanner({ profile }: { profile: DriverProfile | null }): ReactNode {
  const { t } = useTranslation();
  const state = getProfileState(profile);
  const rejectionReason = state === 'rejected' ? profile?.rejectionReason : null;
  return (
    <Banner
      {...APPEARANCES[state]}
      title={t(`driver.verification.${state}.title`)}
      message={rejectionReason ?? t(`driver.verification.${state}.message`)}
    />
  );
}
