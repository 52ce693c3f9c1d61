import { ApiError, parsePhone, SECOND_MS, SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/app-screen';
import { RequestError } from '@/components/request-error';
import { Banner, Button, TextField } from '@/components/ui';
import { useIsOffline } from '@/hooks/use-connectivity';
import { useParsedField } from '@/hooks/use-parsed-field';
import type { AuthScreenProps } from '@/navigation/auth-routes';
import { useRequestCodeMutation } from '@/queries/auth';
import { AuthHeading } from './auth-heading';

/** Returns the remaining resend interval if `error` means that a code has just been sent, and otherwise null. */
function getResendIntervalSeconds(error: Error): number | null {
  if (!(error instanceof ApiError) || error.code !== 'RATE_LIMITED') return null;
  const { retryAfterSeconds = Infinity } = error;
  return retryAfterSeconds * SECOND_MS <= SIGN_IN_CODE_RESEND_INTERVAL_MS ? retryAfterSeconds : null;
}

export function PhoneScreen({ navigation, route }: AuthScreenProps<'Phone'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const phoneField = useParsedField(parsePhone);
  const requestCode = useRequestCodeMutation();
  const wasSessionRevoked = route.params?.wasSessionRevoked ?? false;

  function submitPhone(): void {
    const phone = phoneField.parseText();
    if (phone === null || isOffline || requestCode.isPending) return;

    const openCodeScreen = (retryAfterSeconds: number): void => {
      requestCode.reset();
      navigation.navigate('Code', { phone, retryAfterSeconds });
    };
    requestCode.mutate(
      { phone },
      {
        onSuccess: ({ retryAfterSeconds }) => openCodeScreen(retryAfterSeconds),
        // After a lost reply, or after going back from the code screen, the earlier code is still valid.
        onError: (error) => {
          const resendIntervalSeconds = getResendIntervalSeconds(error);
          if (resendIntervalSeconds !== null) openCodeScreen(resendIntervalSeconds);
        },
      },
    );
  }

  return (
    <AppScreen
      hasBackButton={!wasSessionRevoked}
      footer={
        <>
          <RequestError error={requestCode.error} />
          <Button
            label={t('auth.phone.submit')}
            loading={requestCode.isPending}
            disabled={isOffline}
            onPress={submitPhone}
          />
        </>
      }
    >
      {wasSessionRevoked && <Banner tone="warning" message={t('errors.api.UNAUTHENTICATED')} />}
      <AuthHeading title={t('auth.phone.title')} instruction={t('auth.phone.instruction')} />
      <TextField
        autoFocus
        label={t('auth.phone.label')}
        prefix="+91"
        value={phoneField.text}
        onChangeText={phoneField.setText}
        error={phoneField.refusalReason && t(`errors.input.phone.${phoneField.refusalReason}`)}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitPhone}
      />
    </AppScreen>
  );
}
