import { countCodePoints, MAX_ADDRESS_NOTE_LENGTH, parseAddressNote } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';

interface NoteDialogProps {
  note: string;
  /** Receives an empty string when the rider has removed the note. */
  onSave: (note: string) => void;
  onClose: () => void;
}

export function NoteDialog({ note, onSave, onClose }: NoteDialogProps): ReactNode {
  const { t } = useTranslation();
  const field = useParsedField(parseAddressNote, note);

  function saveNote(): void {
    const parsedNote = field.parseText();
    if (parsedNote === null) return;
    onSave(parsedNote);
    onClose();
  }

  return (
    <Dialog
      visible
      title={t('rider.pin.note')}
      closeLabel={t('common.cancel')}
      closeOnBackdropPress={false}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveNote} />}
    >
      <TextField
        autoFocus
        hideLabel
        label={t('rider.pin.note')}
        placeholder={t('rider.pin.notePlaceholder')}
        hint={t('rider.pin.noteHint')}
        value={field.text}
        onChangeText={field.setText}
        error={field.refusalReason && t(`errors.input.note.${field.refusalReason}`)}
        counter={{ length: countCodePoints(field.text), maxLength: MAX_ADDRESS_NOTE_LENGTH }}
        returnKeyType="done"
        onSubmitEditing={saveNote}
      />
    </Dialog>
  );
}
