import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import type { ExternalLinks, ShareSheet } from '@/device/external-apps';

export const linking: ExternalLinks = {
  async openDialer(phone) {
    await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
  },

  openAppSettings: Linking.openSettings,

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async openNavigation({ lat, lng }) {
    // A geo: URI opens whichever maps app the user has chosen.
    await Linking.openURL(
      Platform.OS === 'android'
        ? `geo:${lat},${lng}?q=${lat},${lng}`
        : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
    );
  },
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
