import jwt from '@fastify/jwt';
import { sessionIdOf } from '../accounts/accessTokens';
import { readCaller, type Caller } from '../accounts/caller';
import type { Routes } from '../context';
import { accountRoutes } from './account';
import { attemptRoutes, sittingRoutes } from './attempts';
import { authRoutes } from './auth';
import { favoriteRoutes } from './favorites';
import { goalRoutes } from './goals';
import { openRoutes } from './open';
import { questionRoutes } from './questions';
import { simulationRoutes } from './simulations';

declare module 'fastify' {
  interface FastifyRequest {
    sessionId: string;
    caller: Caller;
  }
}

const routesWithCaller: Routes = async (app, context) => {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    request.caller = await readCaller(context.db, request.sessionId);
  });
  await app
    .register(accountRoutes, context)
    .register(simulationRoutes, context)
    .register(questionRoutes, context)
    .register(attemptRoutes, context)
    .register(favoriteRoutes, context)
    .register(goalRoutes, context);
};

const routesWithToken: Routes = async (app, context) => {
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async request => {
    const { authorization } = request.headers;
    request.sessionId = sessionIdOf(app.jwt, authorization, context.now());
  });
  await app
    .register(sittingRoutes, context)
    .register(routesWithCaller, context);
};

export const routes: Routes = async (app, context) => {
  await app.register(jwt, {
    secret: context.settings.tokenSecret,
    // sessionIdOf checks the expiry, against the clock that was handed in.
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  await app
    .register(openRoutes, context)
    .register(authRoutes, context)
    .register(routesWithToken, context);
};
