import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useRole } from '@/hooks/use-services';
import { getErrorMessage } from '@/i18n/error-message';
import { useDeleteAccountMutation } from '@/queries/user';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const deleteAccount = useDeleteAccountMutation();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('account.deleteAccount.title')}
      message={t(`account.deleteAccount.consequences.${role}`)}
      confirmLabel={t('account.deleteAccount.confirm')}
      cancelLabel={t('common.cancel')}
      loading={deleteAccount.isPending}
      error={deleteAccount.error && getErrorMessage(t, deleteAccount.error)}
      onConfirm={deleteAccount.mutate}
      onCancel={onClose}
    />
  );
}
