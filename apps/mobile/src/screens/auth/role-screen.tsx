import { parseName, ROLES, type Role } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/connection-status';
import { NameField } from '@/components/name-field';
import { RequestError } from '@/components/request-error';
import { SignOutDialog } from '@/components/sign-out-dialog';
import { Button, FieldError, IconDisc, RadioRow, Screen, Text, type IconName } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';
import { useSetRoleMutation } from '@/queries/auth';
import { AuthHeading } from './auth-heading';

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
      <AuthHeading title={t('auth.role.title')} instruction={t('auth.role.question')} />
      <View role="radiogroup" aria-label={t('auth.role.question')} className="gap-2">
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            className="py-3"
            title={t(`auth.role.${role}.title`)}
            subtitle={t(`auth.role.${role}.description`)}
            leading={<IconDisc icon={ROLE_ICONS[role]} />}
            selected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
        {wasSubmitted && selectedRole === null ? (
          <FieldError message={t('auth.role.required')} />
        ) : (
          <Text variant="caption" color="textMuted">
            {t('auth.role.permanence')}
          </Text>
        )}
      </View>
      <NameField field={nameField} />
      {isSignOutDialogOpen && <SignOutDialog onClose={() => setIsSignOutDialogOpen(false)} />}
    </Screen>
  );
}
