import type { PermissionStatus } from '@/device/permission';

export function convertToPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}
