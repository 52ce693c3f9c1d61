import { MODES } from '@tipahiya/shared';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { VehicleSideView } from '@/components/artwork';
import { NameField } from '@/components/name-field';
import { RadioRow, Text, TextField, type TextFieldProps } from '@/components/ui';
import { formatPhone } from '@/lib/format';
import { useUser } from '@/queries/user';
import type { DocumentName, ProfileForm } from './use-profile-form';

interface FieldsProps {
  form: ProfileForm;
  isLocked: boolean;
}

export function ProfileFields(props: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { phone } = useUser();
  const nameInput = useRef<TextInput>(null);
  const vehicleInput = useRef<TextInput>(null);
  const licenceInput = useRef<TextInput>(null);
  const badgeInput = useRef<TextInput>(null);
  const { refusedFieldNames } = props.form;

  // Focusing a field scrolls it, and its error, into view.
  useEffect(() => {
    const inputs = { name: nameInput, vehicleNo: vehicleInput, licenceNo: licenceInput, badgeNo: badgeInput };
    if (refusedFieldNames[0]) inputs[refusedFieldNames[0]].current?.focus();
  }, [refusedFieldNames]);

  return (
    <>
      <NameField
        ref={nameInput}
        field={props.form.name}
        hint={t('driver.profile.nameHint')}
        readOnly={props.isLocked}
      />
      <TextField readOnly label={t('account.profile.phone')} value={formatPhone(phone)} />
      <ModeField {...props} />
      <DocumentField
        {...props}
        name="vehicleNo"
        ref={vehicleInput}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => licenceInput.current?.focus()}
      />
      <DocumentField
        {...props}
        name="licenceNo"
        ref={licenceInput}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => badgeInput.current?.focus()}
      />
      <DocumentField {...props} name="badgeNo" ref={badgeInput} returnKeyType="done" />
    </>
  );
}

function ModeField({ form, isLocked }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('driver.profile.mode')} className="gap-1.5">
      <Text variant="label" color="textMuted">
        {t('driver.profile.mode')}
      </Text>
      {MODES.map((mode) => (
        <RadioRow
          key={mode}
          title={t(`common.modes.${mode}`)}
          leading={<VehicleSideView mode={mode} width={56} />}
          selected={mode === form.mode}
          disabled={isLocked}
          onPress={() => form.setMode(mode)}
        />
      ))}
    </View>
  );
}

interface DocumentFieldProps extends FieldsProps, Partial<TextFieldProps> {
  name: DocumentName;
}

function DocumentField({ form, isLocked, name, ...textFieldProps }: DocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const field = form.documents[name];
  return (
    <TextField
      label={t(`driver.profile.${name}`)}
      value={field.text}
      onChangeText={field.setText}
      error={field.refusalReason && t(`errors.input.${name}.${field.refusalReason}`)}
      readOnly={isLocked}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
