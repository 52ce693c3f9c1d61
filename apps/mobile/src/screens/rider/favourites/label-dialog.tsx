import { parseLabel } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';
import { getErrorMessage } from '@/i18n/error-message';

interface LabelDialogProps {
  title: string;
  initialLabel?: string;
  /** The request that `onSubmit` sends. */
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
  onSubmit: (label: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the label of a favourite. The field is first, so that it stays visible above the keyboard. */
export function LabelDialog({
  title,
  initialLabel,
  mutation,
  onSubmit,
  onClose,
  children,
}: LabelDialogProps): ReactNode {
  const { t } = useTranslation();
  const field = useParsedField(parseLabel, initialLabel);
  const inputError = field.refusalReason && t(`errors.input.label.${field.refusalReason}`);

  function changeText(text: string): void {
    field.setText(text);
    if (mutation.error) mutation.reset();
  }

  function submitLabel(): void {
    const label = field.parseText();
    if (label !== null && !mutation.isPending) onSubmit(label);
  }

  return (
    <Dialog
      visible
      title={title}
      closeLabel={t('common.cancel')}
      closeOnBackdropPress={false}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={mutation.isPending} onPress={submitLabel} />}
    >
      <TextField
        // The keyboard would cover the choices in `children` on a small phone.
        autoFocus={children === undefined}
        label={t('rider.favourites.label')}
        placeholder={t('rider.favourites.labelPlaceholder')}
        value={field.text}
        onChangeText={changeText}
        error={inputError ?? (mutation.error && getErrorMessage(t, mutation.error))}
        returnKeyType="done"
        onSubmitEditing={submitLabel}
      />
      {children}
    </Dialog>
  );
}
