import { ApiError, errorResponseSchema, SECOND_MS, type ErrorCode } from '@tipahiya/shared';
import axios, { type AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { hasErrorCode, NetworkError } from './request-errors';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

// The reverse proxy sends these statuses with an HTML body.
const GATEWAY_FAILURE_STATUSES = [502, 503, 504];
const ERROR_CODE_BY_PROXY_STATUS: Record<number, ErrorCode> = {
  413: 'PAYLOAD_TOO_LARGE',
  429: 'RATE_LIMITED',
};

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  onReachabilityResult: (isServerReachable: boolean) => void;
  onUnauthenticated: () => void;
}

/** The result omits the AxiosError as its cause, because that holds the token and the request body. */
function convertAxiosError({ config, code, response }: AxiosError): ApiError | NetworkError {
  const requestLine = `${config?.method?.toUpperCase() ?? ''} ${config?.url ?? ''}`;
  // An error with a success status means that the connection broke while the body was being read.
  if (!response || response.status < 400 || isGatewayFailure(response.status, response.data)) {
    return new NetworkError(`${requestLine} got no answer from the API: ${code ?? 'unknown cause'}`);
  }

  const body = errorResponseSchema.safeParse(response.data).data;
  if (body) return new ApiError(body.code, body.message, body.retryAfterSeconds);
  return new ApiError(
    ERROR_CODE_BY_PROXY_STATUS[response.status] ?? 'INTERNAL_ERROR',
    `${requestLine} returned status ${response.status} without a known error code`,
  );
}

function isGatewayFailure(status: number, body: unknown): boolean {
  return GATEWAY_FAILURE_STATUSES.includes(status) && !errorResponseSchema.safeParse(body).success;
}

/** Returns a client that sends the session token and rejects with an `ApiError` or a `NetworkError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const http = axios.create({ baseURL: options.apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function getAuthorization(): string | undefined {
    const token = options.getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  /** A late reply to an earlier session must neither enter the next user's cache nor sign that user out. */
  function assertCurrentSession(config: InternalAxiosRequestConfig | undefined): void {
    const authorization = config?.headers.Authorization;
    if (authorization && authorization !== getAuthorization()) {
      throw new NetworkError(`discarded the reply of ${config.url ?? ''}: its session has ended`);
    }
  }

  http.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });

  http.interceptors.response.use(
    (response) => {
      assertCurrentSession(response.config);
      options.onReachabilityResult(true);
      return response;
    },
    (error: unknown) => {
      if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
      assertCurrentSession(error.config);
      const requestError = convertAxiosError(error);
      options.onReachabilityResult(requestError instanceof ApiError);
      const wasTokenSent = Boolean(error.config?.headers.Authorization);
      if (wasTokenSent && hasErrorCode(requestError, 'UNAUTHENTICATED')) options.onUnauthenticated();
      throw requestError;
    },
  );

  return http;
}
