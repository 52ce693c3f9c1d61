import { parseName } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '@/components/name-field';
import { RequestError } from '@/components/request-error';
import { Button, Dialog } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';
import { useUpdateUserMutation } from '@/queries/user';

export function NameDialog({
  currentName,
  onClose,
}: {
  currentName: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const nameField = useParsedField(parseName, currentName);
  const updateUser = useUpdateUserMutation();

  function saveName(): void {
    const name = nameField.parseText();
    if (name !== null) updateUser.mutate({ name }, { onSuccess: onClose });
  }

  return (
    <Dialog
      visible
      title={t('account.profile.editName')}
      closeLabel={t('common.cancel')}
      closeOnBackdropPress={false}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={updateUser.isPending} onPress={saveName} />}
    >
      <NameField autoFocus field={nameField} onSubmitEditing={saveName} />
      <RequestError error={updateUser.error} />
    </Dialog>
  );
}
