import { AxiosError, CanceledError } from 'axios';
import { createHttpClient } from './http-client';
import { NetworkError } from './request-errors';

function createClient(handleRequest) {
  const options = {
    apiUrl: 'https://api.example.com',
    getToken: jest.fn(() => 'first-token'),
    onReachabilityResult: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const http = createHttpClient(options);
  http.defaults.adapter = async (config) => {
    const response = { config, ...handleRequest(config, options) };
    if (response.status >= 400) throw new AxiosError('refused', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };
  return { http, ...options };
}

const UNAUTHENTICATED_REPLY = { status: 401, data: { code: 'UNAUTHENTICATED', message: 'revoked' } };

it('sends the session token and a timeout', async () => {
  const { http } = createClient(() => ({ status: 200 }));

  const { config } = await http.get('/users/me');

  expect(config).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer first-token' } });
});

it("rejects with the server's error code and retry time", async () => {
  const data = { code: 'PHONE_LOCKED', message: 'locked', retryAfterSeconds: 600 };
  const { http } = createClient(() => ({ status: 429, data }));

  await expect(http.post('/auth/verify')).rejects.toMatchObject({ name: 'ApiError', ...data });
});

it.each([
  [413, 'PAYLOAD_TOO_LARGE'],
  [429, 'RATE_LIMITED'],
  [401, 'INTERNAL_ERROR'],
])('maps an HTML reply with status %d to %s, and keeps the session', async (status, code) => {
  const { http, onUnauthenticated } = createClient(() => ({ status, data: '<html>' }));

  await expect(http.get('/trips')).rejects.toMatchObject({ code });
  expect(onUnauthenticated).not.toHaveBeenCalled();
});

it('counts a 502 from the reverse proxy as an unreachable server', async () => {
  const { http, onReachabilityResult } = createClient(() => ({ status: 502, data: '<html>' }));

  await expect(http.get('/trips')).rejects.toThrow(NetworkError);
  expect(onReachabilityResult).toHaveBeenCalledWith(false);
});

it("counts the API's own 503 as a reachable server", async () => {
  const data = { code: 'SMS_UNAVAILABLE', message: 'gateway failed' };
  const { http, onReachabilityResult } = createClient(() => ({ status: 503, data }));

  await expect(http.post('/auth/request-code')).rejects.toMatchObject(data);
  expect(onReachabilityResult).toHaveBeenCalledWith(true);
});

it('reports a timeout as a NetworkError', async () => {
  const { http } = createClient((config) => {
    throw new AxiosError('timeout', 'ECONNABORTED', config);
  });

  await expect(http.get('/trips')).rejects.toThrow(NetworkError);
});

it('draws no conclusion about the server from a cancelled request', async () => {
  const { http, onReachabilityResult } = createClient(() => {
    throw new CanceledError();
  });

  await expect(http.get('/geocode/search')).rejects.toThrow(CanceledError);
  expect(onReachabilityResult).not.toHaveBeenCalled();
});

it('reports a revoked session', async () => {
  const { http, onUnauthenticated } = createClient(() => UNAUTHENTICATED_REPLY);

  await expect(http.get('/trips')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it.each([{ status: 200 }, UNAUTHENTICATED_REPLY])(
  'discards a $status that arrives in a later session',
  async (reply) => {
    const { http, onUnauthenticated } = createClient((_config, { getToken }) => {
      getToken.mockReturnValue('second-token');
      return reply;
    });

    await expect(http.get('/trips')).rejects.toThrow(NetworkError);
    expect(onUnauthenticated).not.toHaveBeenCalled();
  },
);

it('does not end a new session for the 401 of a request that was sent without one', async () => {
  const { http, getToken, onUnauthenticated } = createClient(() => UNAUTHENTICATED_REPLY);
  getToken.mockReturnValueOnce(null);

  await expect(http.get('/trips')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(onUnauthenticated).not.toHaveBeenCalled();
});
