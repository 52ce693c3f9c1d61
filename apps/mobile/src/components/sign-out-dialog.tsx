import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { getErrorMessage } from '@/i18n/error-message';
import { useSignOutMutation } from '@/queries/auth';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  return (
    <ConfirmDialog
      visible
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.confirm')}
      cancelLabel={t('common.cancel')}
      loading={signOut.isPending}
      error={signOut.error && getErrorMessage(t, signOut.error)}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    />
  );
}
