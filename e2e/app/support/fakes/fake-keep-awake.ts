import type { KeepAwake } from '@/device/keep-awake';

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  activate = async () => {
    this.isActive = true;
  };

  deactivate = async () => {
    this.isActive = false;
  };
}
