import type { ShareSheet } from '@/device/external-apps';

export class FakeShareSheet implements ShareSheet {
  shareText = jest.fn().mockResolvedValue(undefined);
}
