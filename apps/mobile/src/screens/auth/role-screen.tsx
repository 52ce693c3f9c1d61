import { parseName, ROLES, type Role } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { OfflineBanner } from '@/components/connection-status';
import { NameField } from '@/components/name-field';
import { RequestError } from '@/components/request-error';
import { SignOutDialog } from '@/components/sign-out-dialog';
import { Button, FieldError, Icon, RadioRow, Screen, Text, type IconName } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';
import { useSetRoleMutation } from '@/queries/auth';

const ROLE_ICONS: Record<Role, IconName> = { rider: 'person', driver: 'car' };

export function RoleScreen(): ReactNode {
  const { t } = useTranslation();
  // No role is preselected, because the choice is permanent.
  const [selectedRole, setSelectedRole] = useState<Role | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);
  const nameField = useParsedField(parseName);
  const setRole = useSetRoleMutation();

  function submitForm(): void {
    // On a small phone the keyboard covers the role options and their error.
    Keyboard.dismiss();
    setWasSubmitted(true);
    const name = nameField.parseText();
    if (name !== null && selectedRole !== null) setRole.mutate({ role: selectedRole, name });
  }

  return (
    <Screen
      back={{ label: t('common.back'), onPress: () => setIsSignOutDialogOpen(true) }}
      banner={<OfflineBanner />}
      footer={
        <>
          <RequestError error={setRole.error} />
          <Button label={t('common.continue')} loading={setRole.isPending} onPress={submitForm} />
        </>
      }
    >
      <Text role="heading" variant="display">
        {t('auth.role.title')}
      </Text>
      <NameField field={nameField} />
      <View role="radiogroup" aria-label={t('auth.role.question')} className="gap-2 pt-1">
        <Text variant="label" color="textMuted">
          {t('auth.role.question')}
        </Text>
        {wasSubmitted && selectedRole === null && <FieldError message={t('auth.role.required')} />}
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            className="py-3"
            title={t(`auth.role.${role}.title`)}
            subtitle={t(`auth.role.${role}.description`)}
            leading={<Icon name={ROLE_ICONS[role]} size={28} color="primary" />}
            selected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {t('auth.role.permanence')}
        </Text>
      </View>
      {isSignOutDialogOpen && <SignOutDialog onClose={() => setIsSignOutDialogOpen(false)} />}
    </Screen>
  );
}
