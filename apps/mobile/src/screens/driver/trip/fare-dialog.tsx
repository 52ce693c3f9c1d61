import { parseFare } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text, TextField, useAnnouncement } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { formatRupees } from '@/lib/format';

interface FareDialogProps {
  visible: boolean;
  onConfirm: (fare: string) => void;
  onClose: () => void;
}

/** Asks for the fare and then for its confirmation. It stays mounted, so that closing it keeps the typed text. */
export function FareDialog({ visible, onConfirm, onClose }: FareDialogProps): ReactNode {
  const { t } = useTranslation();
  const fareField = useParsedField(parseFare);
  const [enteredFare, setEnteredFare] = useState<string | null>(null);
  const hasJustChanged = useTapGuard(enteredFare ?? '');
  const submitFare = (): void => setEnteredFare(fareField.parseText());
  useAnnouncement(enteredFare && `${t('driver.fare.confirmTitle')} ${formatRupees(enteredFare)}`);

  if (enteredFare !== null) {
    return (
      <Dialog
        visible={visible}
        title={t('driver.fare.confirmTitle')}
        closeLabel={t('driver.fare.change')}
        closeOnBackdropPress={false}
        onClose={() => setEnteredFare(null)}
        footer={
          <Button
            label={t('driver.fare.confirm')}
            disabled={hasJustChanged}
            onPress={() => onConfirm(enteredFare)}
          />
        }
      >
        <Text variant="amount">{formatRupees(enteredFare)}</Text>
        <Text color="textMuted">{t('driver.fare.confirmMessage')}</Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      visible={visible}
      title={t('driver.fare.title')}
      closeLabel={t('common.back')}
      closeOnBackdropPress={false}
      onClose={onClose}
      footer={<Button label={t('common.continue')} onPress={submitFare} />}
    >
      <TextField
        autoFocus
        hideLabel
        emphasized
        prefix="₹"
        label={t('driver.fare.label')}
        hint={t('driver.fare.hint')}
        error={fareField.refusalReason && t(`errors.input.fare.${fareField.refusalReason}`)}
        keyboardType="decimal-pad"
        returnKeyType="done"
        value={fareField.text}
        onChangeText={fareField.setText}
        onSubmitEditing={submitFare}
      />
    </Dialog>
  );
}
