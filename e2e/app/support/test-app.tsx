import { fireEvent, waitFor, type within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '@/app';
import type { MapViewProps } from '@/components/map';
import { createServices, type Services } from '@/services/create-services';
import { mountApp, unmountApp } from './app-root';
import { MAP_TEST_ID } from './fakes/fake-map-view';
import { LoopbackProxy } from './loopback-proxy';
import type { TestServer } from './servers/test-server';
import { createTestDevice, type TestDevice } from './test-device';

const PRESSABLE_ROLE_PATTERN = /^(button|radio|menuitem|link|tab)$/;
// React Native loads components on first use, so with an empty Jest cache the first launch also compiles them.
const LAUNCH_TIMEOUT_MS = 120_000;

const installedApps = new Set<TestApp>();

/** The drawer reacts to a change one frame later, and then updates the navigation state again. */
function waitForAnimationFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** One phone with the app installed. */
export class TestApp {
  readonly device: TestDevice;
  private readonly appId = randomUUID();
  private runningServices: Services | null = null;
  private queries: ReturnType<typeof within> | null = null;

  constructor(
    private readonly server: TestServer,
    readonly proxy: LoopbackProxy,
  ) {
    this.device = createTestDevice(proxy);
  }

  get services() {
    if (!this.runningServices)
      throw new Error('the app is not running: call launch() or startProcess() first');
    return this.runningServices;
  }

  /** Testing Library's queries, limited to this app. */
  get screen() {
    if (!this.queries) throw new Error('the app has no view: call launch() first');
    return this.queries;
  }

  /** Starts the app with no view, as the system does for the location task. */
  startProcess() {
    const realtimeClient = this.server.createRealtimeClient(this.proxy);
    this.runningServices = createServices({ ...this.device, realtimeClient });
    this.device.backgroundLocation.task = this.runningServices.handleBackgroundFixes;
  }

  /** Opens the app, and resolves when its first screen is shown. */
  async launch() {
    this.device.appState.setForeground(true);
    this.device.hideSplashScreen.mockClear();
    if (!this.runningServices) this.startProcess();
    this.queries = mountApp(this.appId, <App services={this.services} />);
    await waitFor(() => expect(this.device.hideSplashScreen).toHaveBeenCalled(), {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  /** Ends the app's process. Storage and the rest of the device keep their state. */
  async kill() {
    unmountApp(this.appId);
    await this.runningServices?.stop();
    await waitForAnimationFrame();
    this.queries = null;
    this.runningServices = null;
    this.device.backgroundLocation.task = null;
  }

  async restart() {
    await this.kill();
    await this.launch();
  }

  /** Waits for an enabled control with the accessible name `name`, and presses it. */
  async press(name: string | RegExp) {
    fireEvent.press(await this.screen.findByRole(PRESSABLE_ROLE_PATTERN, { name, disabled: false }));
  }

  async enterText(label: string | RegExp, text: string) {
    fireEvent.changeText(await this.screen.findByLabelText(label), text);
  }

  async toggleSwitch(name: string) {
    fireEvent.press(await this.screen.findByRole('switch', { name, busy: false }));
  }

  async waitUntilTextIsAbsent(text: string | RegExp) {
    await waitFor(() => expect(this.screen.queryByText(text)).not.toBeOnTheScreen());
  }

  async openDrawerItem(name: string) {
    await this.press(this.services.i18n.t('common.openMenu'));
    await waitForAnimationFrame();
    // An animated style reveals the drawer, and Testing Library does not see animated styles.
    const items = this.screen.getAllByRole('menuitem', { includeHiddenElements: true });
    const item = items.find((candidate) => candidate.props.accessibilityLabel === name);
    if (!item) throw new Error(`the drawer has no item with name ${name}`);
    fireEvent.press(item);
    await waitForAnimationFrame();
  }

  /** Returns the props of the map on the visible screen. */
  getMapProps(): MapViewProps {
    return this.screen.getByTestId(MAP_TEST_ID).props.mapProps;
  }
}

/** Returns a phone on which the app has never been opened. */
export async function installApp(server: TestServer) {
  const app = new TestApp(server, await LoopbackProxy.start(server.url));
  installedApps.add(app);
  return app;
}

export async function uninstallApps() {
  for (const app of installedApps) {
    installedApps.delete(app);
    await app.kill();
    await app.proxy.stop();
  }
}
