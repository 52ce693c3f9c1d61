import { randomUUID } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { MAX_COMPLETE_REQUEST_BYTES, MAX_PHOTO_REQUEST_BYTES, MAX_REQUEST_BYTES } from '@tipahiya/shared';
import { json, type Request, type RequestHandler } from 'express';
import type { Logger } from './logger.ts';

// nginx's $request_id, or a UUID.
const REQUEST_ID_PATTERN = /^[\da-f-]{32,36}$/;

/** Returns a pattern such as /trips/:id. Unlike the URL, it holds nothing that a user typed. */
export function getRoutePattern(request: Request): string {
  const route = request.route as { path: string } | undefined;
  return route?.path ?? 'unmatched';
}

function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    const receivedId = request.get('X-Request-Id') ?? '';
    const requestId = REQUEST_ID_PATTERN.test(receivedId) ? receivedId : randomUUID();
    response.setHeader('X-Request-Id', requestId);

    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTimeMs);
      const route = getRoutePattern(request);
      logger.info(
        { requestId, method: request.method, route, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}

/** Keeps responses, which can hold a driver's phone number, out of the phone's HTTP disk cache. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function registerHttpMiddleware(app: NestExpressApplication, logger: Logger): void {
  app.disable('x-powered-by');
  app.disable('etag');
  app.use(createRequestLogger(logger), disableCaching);
  // A body is read by the first parser whose path matches.
  app.use('/drivers/me/photo', json({ limit: MAX_PHOTO_REQUEST_BYTES }));
  app.use('/trips/:id/complete', json({ limit: MAX_COMPLETE_REQUEST_BYTES }));
  app.use(json({ limit: MAX_REQUEST_BYTES }));
}
