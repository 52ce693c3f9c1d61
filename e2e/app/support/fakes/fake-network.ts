import type { NetworkMonitor } from '@/device/monitors';
import type { LoopbackProxy } from '../loopback-proxy';
import { ListenerSet } from './listener-set';

/** The phone's data connection. While it is down, the proxy to the server refuses all traffic. */
export class FakeNetwork implements NetworkMonitor {
  private readonly listeners = new ListenerSet<boolean>();
  private hasNetwork = true;

  constructor(private readonly proxy: LoopbackProxy) {}

  subscribe = (listener: (hasNetwork: boolean) => void) => {
    listener(this.hasNetwork);
    return this.listeners.add(listener);
  };

  setConnected(hasNetwork: boolean) {
    this.hasNetwork = hasNetwork;
    this.proxy.setServerReachable(hasNetwork);
    this.listeners.emit(hasNetwork);
  }
}
