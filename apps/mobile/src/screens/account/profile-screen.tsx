import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { LanguagePicker } from '@/components/language-picker';
import { SignOutDialog } from '@/components/sign-out-dialog';
import { Banner, Dialog, Divider, ListRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { formatPhone } from '@/lib/format';
import { useUser } from '@/queries/user';
import { DeleteAccountDialog } from './delete-account-dialog';
import { NameDialog } from './name-dialog';

type DialogName = 'name' | 'language' | 'signOut' | 'deleteAccount';

interface ProfileScreenProps {
  /** Rows that a role adds under the language. */
  roleSettings?: ReactNode;
}

export function ProfileScreen({ roleSettings }: ProfileScreenProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const language = useLanguage();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  // A driver's name is part of the verified driver profile.
  const canEditName = user.role === 'rider';

  return (
    <AppScreen title={t('account.profile.title')}>
      <View>
        <ListRow
          icon="person-outline"
          title={user.name}
          subtitle={t('account.profile.name')}
          showChevron={canEditName}
          onPress={canEditName ? () => setOpenDialog('name') : undefined}
        />
        <ListRow icon="call-outline" title={formatPhone(user.phone)} subtitle={t('account.profile.phone')} />
        <ListRow
          showChevron
          icon="language-outline"
          title={LANGUAGE_NAMES[language]}
          subtitle={t('account.profile.language')}
          onPress={() => setOpenDialog('language')}
        />
        {roleSettings}
      </View>
      <Divider />
      <View className="grow">
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          tone="error"
          icon="trash-outline"
          title={t('account.deleteAccount.action')}
          onPress={() => setOpenDialog('deleteAccount')}
        />
      </View>
      <Banner tone="neutral" message={t('account.profile.platformNotice')} />

      {openDialog === 'name' && <NameDialog currentName={user.name} onClose={closeDialog} />}
      {openDialog === 'language' && (
        <Dialog
          visible
          title={t('account.profile.language')}
          closeLabel={t('common.close')}
          onClose={closeDialog}
        >
          <LanguagePicker />
        </Dialog>
      )}
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </AppScreen>
  );
}
