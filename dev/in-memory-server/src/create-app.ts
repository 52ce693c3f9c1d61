import type { RecordingSmsSender } from '@tipahiya/dev-server/fakes/recording-sms-sender';
import { ApiError, MAX_PHOTO_REQUEST_BYTES } from '@tipahiya/shared';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { addAccountRoutes } from './routes/accounts.ts';
import { addDriverRoutes } from './routes/drivers.ts';
import { addEarningsRoute } from './routes/earnings.ts';
import { addFavouriteRoutes } from './routes/favourites.ts';
import { addMatchingRoutes } from './routes/matching.ts';
import { addRatingRoute } from './routes/ratings.ts';
import { addReferenceDataRoutes } from './routes/reference-data.ts';
import { createRouteTable } from './routes/route-table.ts';
import { addSignInRoutes } from './routes/sign-in.ts';
import { addTripCommandRoutes } from './routes/trip-commands.ts';
import { addTripQueryRoutes } from './routes/trip-queries.ts';
import { requireRecord, type Store } from './store.ts';
import { convertToApiError } from './validation.ts';

export interface AppOptions {
  /** Only SUPPORT_PHONE and PAYMENT_INSTRUCTIONS have an effect. */
  settings?: Record<string, string | undefined>;
  /** Runs after the body parser and before the routes. */
  middleware?: RequestHandler;
}

const sendErrorResponse: ErrorRequestHandler = (error, _request, response, _next) => {
  const apiError = convertToApiError(error);
  response.status(apiError.httpStatus).json(apiError.toResponse());
};

export function createApp(
  store: Store,
  smsSender: RecordingSmsSender,
  { settings, middleware }: AppOptions,
): Express {
  const app = express();
  app.use(cors(), express.json({ limit: MAX_PHOTO_REQUEST_BYTES }));
  if (middleware) app.use(middleware);

  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.get('/photos/:id', ({ path }, response) => {
    const photo = requireRecord(store.photosByUrl.get(path), path);
    response.type('jpeg').send(photo);
  });
  addSignInRoutes(app, store, smsSender);

  const addRoute = createRouteTable(app, store);
  addAccountRoutes(addRoute, store);
  addDriverRoutes(addRoute, store);
  addEarningsRoute(addRoute, store, settings?.PAYMENT_INSTRUCTIONS ?? null);
  addMatchingRoutes(addRoute, store);
  addTripQueryRoutes(addRoute, store);
  addTripCommandRoutes(addRoute, store);
  addRatingRoute(addRoute, store);
  addFavouriteRoutes(addRoute, store);
  addReferenceDataRoutes(addRoute, store, settings?.SUPPORT_PHONE ?? null);

  app.use(({ method, path }) => {
    throw new ApiError('NOT_FOUND', `no route matches ${method} ${path}`);
  });
  app.use(sendErrorResponse);
  return app;
}
