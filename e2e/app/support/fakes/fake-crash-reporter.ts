import type { CrashReporter } from '@/device/crash-reporter';

export class FakeCrashReporter implements CrashReporter {
  setUser = jest.fn();
  reportError = jest.fn();
}
