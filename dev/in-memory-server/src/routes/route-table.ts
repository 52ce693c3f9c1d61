import { idSchema, type Role, type User } from '@tipahiya/shared';
import type { Express } from 'express';
import type { z } from 'zod';
import type { Store } from '../store.ts';
import { assertRole, parseInput } from '../validation.ts';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RouteRequest {
  user: User;
  token: string;
  parseId: () => string;
  parseBody: <Body>(schema: z.ZodType<Body>) => Body;
  parseQuery: <Query>(schema: z.ZodType<Query>) => Query;
}

/** Registers a route that needs a session. A handler that returns nothing responds with status 204. */
export type AddRoute = (
  method: Method,
  path: string,
  role: Role | 'any',
  handleRequest: (request: RouteRequest) => unknown,
) => void;

const CREATION_PATH_PATTERN = /^\/(trips|ratings|favourites\/\w+)$/;

export function createRouteTable(app: Express, store: Store): AddRoute {
  return (method, path, role, handleRequest) => {
    const successStatus = method === 'post' && CREATION_PATH_PATTERN.test(path) ? 201 : 200;
    app.route(path)[method]((request, response) => {
      const token = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
      const user = store.authenticateToken(token);
      if (role !== 'any') assertRole(user, role);

      const body = handleRequest({
        user,
        token,
        parseId: () => parseInput(idSchema, request.params.id),
        parseBody: (schema) => parseInput(schema, request.body),
        parseQuery: (schema) => parseInput(schema, request.query),
      });
      response.status(body === undefined ? 204 : successStatus).json(body);
    });
  };
}
