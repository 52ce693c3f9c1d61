import type { AppStateMonitor } from '@/device/monitors';
import { ListenerSet } from './listener-set';

export class FakeAppState implements AppStateMonitor {
  private readonly listeners = new ListenerSet<boolean>();
  private isInForeground = true;

  isForeground = () => this.isInForeground;
  subscribe = this.listeners.add;

  setForeground(isForeground: boolean) {
    if (isForeground === this.isInForeground) return;
    this.isInForeground = isForeground;
    this.listeners.emit(isForeground);
  }
}
