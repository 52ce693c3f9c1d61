import type { TextRefusalReason } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/ui';
import type { ParsedField } from '@/hooks/use-parsed-field';

interface NameFieldProps extends Partial<TextFieldProps> {
  field: ParsedField<TextRefusalReason>;
}

export function NameField({ field, ...textFieldProps }: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.name')}
      value={field.text}
      onChangeText={field.setText}
      error={field.refusalReason && t(`errors.input.name.${field.refusalReason}`)}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}
