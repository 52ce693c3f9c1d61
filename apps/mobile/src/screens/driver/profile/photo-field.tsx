import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestError } from '@/components/request-error';
import { Avatar, Banner, Chip, FieldError, Text, useHasLargeText } from '@/components/ui';
import type { PhotoSource } from '@/device/external-apps';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { useDependencies } from '@/hooks/use-services';
import type { ProfileForm } from './use-profile-form';

const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'image' },
] as const;

interface PhotoFieldProps {
  form: ProfileForm;
  savedPhotoUrl: string | null | undefined;
  isLocked: boolean;
}

export function PhotoField({ form, savedPhotoUrl, isLocked }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker, linking, crashReporter } = useDependencies();
  const isStacked = useHasLargeText();
  const savedPhotoUri = usePhotoUri(savedPhotoUrl);
  const photoUri = form.photoBase64 ? `data:image/jpeg;base64,${form.photoBase64}` : savedPhotoUri;
  const pickPhoto = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess(result) {
      if (result.status === 'picked') form.setPhotoBase64(result.jpegBase64);
    },
  });
  const settingsAction = {
    label: t('driver.openSettings'),
    onPress: () => void linking.openAppSettings().catch(crashReporter.reportError),
  };

  return (
    <View className="gap-2">
      <View className={`items-center gap-4 ${isStacked ? '' : 'flex-row'}`}>
        <Avatar name="" size={96} photoUrl={photoUri} accessibilityLabel={t('driver.profile.photo')} />
        <View className={isStacked ? 'self-stretch' : 'flex-1'}>
          {PHOTO_SOURCES.map(({ source, icon }) => (
            <Chip
              key={source}
              icon={icon}
              label={t(`driver.profile.photoSources.${source}`)}
              disabled={isLocked || pickPhoto.isPending}
              onPress={() => pickPhoto.mutate(source)}
            />
          ))}
        </View>
      </View>
      {form.hasPhotoError ? (
        <FieldError message={t('driver.profile.photoRequired')} />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('driver.profile.photoHint')}
        </Text>
      )}
      {pickPhoto.data?.status === 'permission_denied' && (
        <Banner tone="warning" message={t('driver.profile.cameraDenied')} action={settingsAction} />
      )}
      <RequestError error={pickPhoto.error} />
    </View>
  );
}
