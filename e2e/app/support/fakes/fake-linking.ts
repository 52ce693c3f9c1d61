import type { ExternalLinks } from '@/device/external-apps';

export class FakeLinking implements ExternalLinks {
  openDialer = jest.fn().mockResolvedValue(undefined);
  openAppSettings = jest.fn().mockResolvedValue(undefined);
  openLocationSettings = jest.fn().mockResolvedValue(undefined);
  openNavigation = jest.fn().mockResolvedValue(undefined);
}
