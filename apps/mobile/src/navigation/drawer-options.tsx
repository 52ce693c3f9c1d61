import type { DrawerContentComponentProps, DrawerNavigationOptions } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { DrawerContent } from './drawer-content';

const MAX_DRAWER_WIDTH = 320;
// The strip beside the open drawer, where a tap closes it.
const MIN_OVERLAY_WIDTH = 56;

interface DrawerNavigatorProps {
  drawerContent: (props: DrawerContentComponentProps) => ReactNode;
  screenOptions: DrawerNavigationOptions;
}

/** Returns the props that each role passes to its `Drawer.Navigator`. */
export function useDrawerNavigatorProps(): DrawerNavigatorProps {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  return {
    drawerContent: (props) => <DrawerContent {...props} />,
    screenOptions: {
      headerShown: false,
      drawerType: 'front',
      drawerStyle: { width: Math.min(MAX_DRAWER_WIDTH, windowWidth - MIN_OVERLAY_WIDTH), overflow: 'hidden' },
      overlayAccessibilityLabel: t('common.closeMenu'),
    },
  };
}

export function createDrawerItemOptions(title: string, icon: IconName): DrawerNavigationOptions {
  return {
    title,
    drawerIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'textMuted'} />,
  };
}
