import { createStore } from 'zustand';
import type { Dependencies } from '@/dependencies';
import type { PermissionStatus } from '@/device/permission';
import { getTopicId } from './driver-notifier';

export type LocationAccess = PermissionStatus | 'services_off';

interface DeviceAccessState {
  /** Null until the first check. */
  locationAccess: LocationAccess | null;
  canNotify: boolean;
}

/** The permissions and system switches that an online driver needs. */
export class DeviceAccess {
  readonly store = createStore<DeviceAccessState>(() => ({ locationAccess: null, canNotify: true }));

  constructor(private readonly dependencies: Pick<Dependencies, 'location' | 'notifications' | 'linking'>) {}

  /** The system reports no change of these, so they are read again whenever one may have changed. */
  async refreshAccess(): Promise<LocationAccess> {
    const { location, notifications } = this.dependencies;
    const [permission, hasServicesEnabled, notificationPermission, areHailsMuted] = await Promise.all([
      location.getPermission(),
      location.hasServicesEnabled(),
      notifications.getPermission(),
      notifications.isChannelMuted(getTopicId('hails')),
    ]);
    const locationAccess = permission === 'granted' && !hasServicesEnabled ? 'services_off' : permission;
    this.store.setState({
      locationAccess,
      canNotify: notificationPermission === 'granted' && !areHailsMuted,
    });
    return locationAccess;
  }

  /** Shows the system's prompts. A driver who refuses notifications can still go online. */
  async requestAccess(): Promise<LocationAccess> {
    const { location, notifications } = this.dependencies;
    if ((await location.requestPermission()) === 'granted') await notifications.requestPermission();
    return this.refreshAccess();
  }

  /** Opens the location switch if that is off, and otherwise the app's permissions and battery use. */
  openSettings(): Promise<void> {
    const { linking } = this.dependencies;
    return this.store.getState().locationAccess === 'services_off'
      ? linking.openLocationSettings()
      : linking.openAppSettings();
  }
}
