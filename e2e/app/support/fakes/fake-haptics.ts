import type { Haptics } from '@/device/haptics';

export class FakeHaptics implements Haptics {
  play = jest.fn();
}
