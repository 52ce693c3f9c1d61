import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '@/device/keep-awake';

const LOCK_TAG = 'trip';

export const keepAwake: KeepAwake = {
  activate: () => activateKeepAwakeAsync(LOCK_TAG),
  deactivate: () => deactivateKeepAwake(LOCK_TAG),
};
