import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignOutDialog } from '@/components/sign-out-dialog';
import { Avatar, Divider, Icon, Text } from '@/components/ui';
import { formatPhone } from '@/lib/format';
import { useUser } from '@/queries/user';
import { THEME_COLORS } from '@/theme';

// The header is navy in both themes.
const HEADER_BACKGROUND_COLOR = THEME_COLORS.light.primary;
const HEADER_TEXT_STYLE = { color: THEME_COLORS.light.onPrimary };

export function DrawerContent({ state, descriptors, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);

  const routeItems = state.routes.map((route, index) => {
    const { title = route.name, drawerIcon } = descriptors[route.key]?.options ?? {};
    const isSelected = index === state.index;
    return (
      <DrawerItem
        key={route.key}
        label={title}
        icon={drawerIcon?.({ focused: isSelected, color: '', size: 22 })}
        isSelected={isSelected}
        onPress={() => (isSelected ? navigation.closeDrawer() : navigation.navigate(route.name))}
      />
    );
  });

  return (
    <View className="flex-1 bg-surface" style={{ paddingBottom: insets.bottom }}>
      <DrawerHeader topInset={insets.top} />
      <ScrollView contentContainerClassName="grow gap-2 p-3">
        <View className="grow gap-1">{routeItems}</View>
        <Divider />
        <DrawerItem
          label={t('account.signOut.action')}
          icon={<Icon name="log-out-outline" color="textMuted" />}
          onPress={() => setIsSignOutDialogOpen(true)}
        />
      </ScrollView>
      {isSignOutDialogOpen && <SignOutDialog onClose={() => setIsSignOutDialogOpen(false)} />}
    </View>
  );
}

function DrawerHeader({ topInset }: { topInset: number }): ReactNode {
  const user = useUser();
  const isDrawerOpen = useDrawerStatus() === 'open';
  return (
    <View style={{ paddingTop: topInset, backgroundColor: HEADER_BACKGROUND_COLOR }}>
      {isDrawerOpen && <StatusBar style="light" />}
      <View accessible className="flex-row items-center gap-4 px-5 py-6">
        <View aria-hidden>
          <Avatar name={user.name} accessibilityLabel={user.name} />
        </View>
        <View className="flex-1">
          <Text variant="subtitle" numberOfLines={2} style={HEADER_TEXT_STYLE}>
            {user.name}
          </Text>
          <Text maxFontSizeMultiplier={1.3} className="opacity-80" style={HEADER_TEXT_STYLE}>
            {formatPhone(user.phone)}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface DrawerItemProps {
  label: string;
  icon: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

function DrawerItem({ label, icon, isSelected, onPress }: DrawerItemProps): ReactNode {
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-4 rounded-control px-4 py-2 active:opacity-60 ${isSelected ? 'bg-primary-surface' : 'bg-surface'}`}
    >
      {icon}
      <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
