import type { PermissionStatus } from '@/device/permission';

export class FakePermission {
  permission: PermissionStatus = 'denied';
  /** What the user answers to the system's prompt. */
  promptAnswer: PermissionStatus = 'granted';
  promptCount = 0;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  };
}
