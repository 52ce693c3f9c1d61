import type { GpsFix } from '@tipahiya/shared';
import type { Dependencies } from '@/dependencies';
import { createI18n, startLanguagePersistence } from '@/i18n/create-i18n';
import { createHttpClient } from '@/lib/http-client';
import { createQueryClient } from '@/lib/query-client';
import { createConnectivityStore } from '@/stores/connectivity-store';
import { startConnectivityMonitor } from './connectivity-monitor';
import type { CoreServices } from './core-services';
import { SessionManager } from './session-manager';

export interface Services extends CoreServices {
  sessionManager: SessionManager;
  /** Resolves when the fixes have been handled, which is as long as Android keeps the task's timers running. */
  handleBackgroundFixes: (fixes: GpsFix[]) => Promise<void>;
  /** Ends every timer and connection. Stored data stays, as it does when the process ends. */
  stop: () => Promise<void>;
}

/** Starts one instance of the app, without any view. */
export function createServices(dependencies: Dependencies): Services {
  const connectivityStore = createConnectivityStore();
  const core: CoreServices = {
    dependencies,
    connectivityStore,
    queryClient: createQueryClient(dependencies.crashReporter),
    i18n: createI18n(dependencies.getDeviceLanguageCodes()),
    http: createHttpClient({
      apiUrl: dependencies.apiUrl,
      getToken: () => sessionManager.getToken(),
      onReachabilityResult: (isServerReachable) => connectivityStore.setState({ isServerReachable }),
      onUnauthenticated: () => void sessionManager.endSession(),
    }),
  };
  const sessionManager = new SessionManager(core);
  const stopConnectivityMonitor = startConnectivityMonitor(core);
  const startup = startLanguagePersistence(core.i18n, dependencies.storage).then(() =>
    sessionManager.restoreSession(),
  );

  return {
    ...core,
    sessionManager,

    async handleBackgroundFixes(fixes) {
      await startup;
      const session = sessionManager.getRoleSession();
      if (session?.role === 'driver') await session.roleServices.handleBackgroundFixes(fixes);
      else await dependencies.backgroundLocation.stop();
    },

    async stop() {
      stopConnectivityMonitor();
      await startup;
      await sessionManager.stop();
    },
  };
}
