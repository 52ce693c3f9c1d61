import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { i18n } from 'i18next';
import type { Dependencies } from '@/dependencies';
import type { ConnectivityStore } from '@/stores/connectivity-store';

/** The clients and stores that exist with or without a session. */
export interface CoreServices {
  dependencies: Dependencies;
  http: AxiosInstance;
  queryClient: QueryClient;
  i18n: i18n;
  connectivityStore: ConnectivityStore;
}
