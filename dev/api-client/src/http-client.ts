import { ApiError, errorResponseSchema } from '@tipahiya/shared';

const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: unknown;
}

export class HttpClient {
  constructor(
    readonly serverUrl: string,
    public token?: string,
  ) {}

  /** Returns the response whatever its status. */
  async sendRequest(method: string, path: string, body?: unknown): Promise<HttpResponse> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  /** Returns the response's body, or throws the server's error as an ApiError. */
  async requestBody<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.sendRequest(method, path, body);
    if (response.status < 400) return response.body as Body;

    const { code, message, retryAfterSeconds } = errorResponseSchema.parse(response.body);
    throw new ApiError(code, message, retryAfterSeconds);
  }
}
