import { ApiError, parseSignInCode, SIGN_IN_CODE_LENGTH } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/app-screen';
import { Banner, Button, FieldError, Text } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';
import { useDependencies } from '@/hooks/use-services';
import { getErrorMessage } from '@/i18n/error-message';
import { formatCountdown, formatPhone } from '@/lib/format';
import { hasErrorCode } from '@/lib/request-errors';
import type { AuthScreenProps } from '@/navigation/auth-routes';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/queries/auth';
import { AuthHeading } from './auth-heading';
import { CodeInput } from './code-input';
import { useRetryCountdown } from './use-retry-countdown';

export function CodeScreen({ route }: AuthScreenProps<'Code'>): ReactNode {
  const { phone, retryAfterSeconds } = route.params;
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const codeField = useParsedField(parseSignInCode);
  const countdown = useRetryCountdown(retryAfterSeconds);
  const verifyCode = useVerifyCodeMutation();
  const requestCode = useRequestCodeMutation();

  const error = verifyCode.error ?? requestCode.error;
  const isLockError = hasErrorCode(error, 'PHONE_LOCKED');
  const isLocked = isLockError && countdown.remainingSeconds > 0;

  function handleRefusal(refusal: Error): void {
    // After a network error the typed code stays, for another attempt.
    if (hasErrorCode(refusal, 'INVALID_CODE', 'PHONE_LOCKED')) codeField.setText('');
    if (refusal instanceof ApiError && refusal.retryAfterSeconds)
      countdown.restart(refusal.retryAfterSeconds);
    haptics.play('error');
  }

  function submitCode(code: string | null): void {
    if (code === null || verifyCode.isPending) return;
    requestCode.reset();
    verifyCode.mutate({ phone, code }, { onError: handleRefusal });
  }

  function handleCodeChange(code: string): void {
    codeField.setText(code);
    if (verifyCode.isError) verifyCode.reset();
    if (code.length === SIGN_IN_CODE_LENGTH) submitCode(code);
  }

  function resendCode(): void {
    codeField.setText('');
    verifyCode.reset();
    requestCode.mutate(
      { phone },
      { onSuccess: (response) => countdown.restart(response.retryAfterSeconds), onError: handleRefusal },
    );
  }

  return (
    <AppScreen
      footer={
        // With the keyboard open on a small phone, the button would cover the error of a cleared code.
        codeField.text !== '' && (
          <Button
            label={t('auth.code.submit')}
            loading={verifyCode.isPending}
            onPress={() => submitCode(codeField.parseText())}
          />
        )
      }
    >
      <AuthHeading
        title={t('auth.code.title')}
        instruction={t('auth.code.instruction', { phone: formatPhone(phone) })}
      />
      <CodeInput
        label={t('auth.code.label')}
        code={codeField.text}
        hasError={codeField.refusalReason !== null || hasErrorCode(error, 'INVALID_CODE')}
        disabled={isLocked}
        onChange={handleCodeChange}
      />
      {codeField.refusalReason && <FieldError message={t(`errors.input.code.${codeField.refusalReason}`)} />}
      {error && !isLockError && <FieldError message={getErrorMessage(t, error)} />}
      {isLocked && <Banner tone="error" icon="lock-closed" message={t('errors.api.PHONE_LOCKED')} />}
      {requestCode.isSuccess && <Banner tone="success" message={t('auth.code.resent')} />}
      {countdown.remainingSeconds > 0 ? (
        <Text color="textMuted" className="py-3 text-center">
          {t('auth.code.resendCountdown', { time: formatCountdown(countdown.remainingSeconds) })}
        </Text>
      ) : (
        <Button
          variant="text"
          size="compact"
          label={t('auth.code.resend')}
          loading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
    </AppScreen>
  );
}
