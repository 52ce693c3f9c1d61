import { isActiveStatus, type DriverProfile } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { RatingAverage } from '@/components/rating-average';
import { QueryStatus, RequestError } from '@/components/request-error';
import { Button, ConfirmDialog, FieldError, Text } from '@/components/ui';
import { useDriverTrip } from '@/hooks/use-driver-state';
import { useDependencies, useDriverServices } from '@/hooks/use-services';
import { useDriverNavigation } from '@/navigation/driver-routes';
import {
  useDriverProfileQuery,
  useSaveDriverProfileMutation,
  type DriverProfileSubmission,
} from '@/queries/driver-profile';
import { getProfileState, VerificationBanner } from '../verification-banner';
import { PhotoField } from './photo-field';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function DriverProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferencesStore } = useDriverServices();
  const profileQuery = useDriverProfileQuery();
  const [resetCount, setResetCount] = useState(0);

  function resetForm(): void {
    preferencesStore.setState({ profileDraft: {} });
    setResetCount((count) => count + 1);
  }

  if (profileQuery.data === undefined) {
    return (
      <AppScreen title={t('driver.profile.title')}>
        <QueryStatus query={profileQuery} />
      </AppScreen>
    );
  }
  return <ProfileFormScreen key={resetCount} profile={profileQuery.data} onReset={resetForm} />;
}

interface ProfileFormScreenProps {
  profile: DriverProfile | null;
  onReset: () => void;
}

function ProfileFormScreen({ profile, onReset }: ProfileFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useDriverNavigation();
  const { haptics } = useDependencies();
  const form = useProfileForm(profile);
  const saveProfile = useSaveDriverProfileMutation();
  const [unconfirmedSubmission, setUnconfirmedSubmission] = useState<DriverProfileSubmission | null>(null);
  const trip = useDriverTrip();
  const isOnTrip = trip !== null && isActiveStatus(trip.status);
  const isLocked = isOnTrip || saveProfile.isPending;
  const state = getProfileState(profile);
  const canSubmit = !isOnTrip && (form.isChanged || state === 'incomplete' || state === 'rejected');

  function sendSubmission(submission: DriverProfileSubmission): void {
    setUnconfirmedSubmission(null);
    saveProfile.mutate(submission, {
      onSuccess() {
        haptics.play('success');
        onReset();
        navigation.navigate('Home');
      },
    });
  }

  function submitForm(): void {
    Keyboard.dismiss();
    const submission = form.parseForm();
    if (submission === null) haptics.play('error');
    else if (state === 'verified') setUnconfirmedSubmission(submission);
    else sendSubmission(submission);
  }

  const footer = canSubmit && (
    <>
      {form.hasErrors && <FieldError message={t('driver.profile.hasErrors')} />}
      <RequestError error={saveProfile.error} />
      <Button label={t('driver.profile.submit')} loading={saveProfile.isPending} onPress={submitForm} />
    </>
  );
  return (
    <AppScreen
      title={t('driver.profile.title')}
      headerRight={profile?.ratingCount ? <RatingAverage ratingAvg={profile.ratingAvg} /> : null}
      footer={footer}
    >
      {state !== 'incomplete' && <VerificationBanner profile={profile} />}
      {isOnTrip && <Text color="textMuted">{t('driver.profile.lockedOnTrip')}</Text>}
      <PhotoField form={form} savedPhotoUrl={profile?.photoUrl} isLocked={isLocked} />
      <ProfileFields form={form} isLocked={isLocked} />
      {state !== 'incomplete' && form.isChanged && (
        <Button variant="text" size="compact" label={t('driver.profile.undo')} onPress={onReset} />
      )}
      {unconfirmedSubmission && (
        <ConfirmDialog
          visible
          title={t('driver.profile.confirm.title')}
          message={t('driver.profile.confirm.message')}
          confirmLabel={t('driver.profile.confirm.action')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => sendSubmission(unconfirmedSubmission)}
          onCancel={() => setUnconfirmedSubmission(null)}
        />
      )}
    </AppScreen>
  );
}
