import type { FastifyInstance } from 'fastify';
import { pathOf, type Middleware } from './page';

/** Answers the API's routes and passes on the rest, so that the app can share its origin. */
export function serveApi(api: FastifyInstance): Middleware {
  return (request, response, next) => {
    const route = api.findRoute({
      method: request.method ?? 'GET',
      url: pathOf(request),
    });
    return route ? api.routing(request, response) : next();
  };
}
