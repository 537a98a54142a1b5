import { Hono } from 'hono';
import { createArticleRoutes } from './articles/routes.js';
import { createAuthRoutes } from './auth/routes.js';
import { createCompanyRoutes } from './companies/routes.js';
import { createDispatchRoutes } from './dispatches/routes.js';
import { createEarningRoutes } from './earnings/routes.js';
import { ApiError } from './errors.js';
import { createEventRoutes } from './events/routes.js';
import { createHealthRoutes } from './health/routes.js';
import { createErrorHandler, sendError } from './http/error-handler.js';
import { createOutcomeRoutes } from './outcomes/routes.js';
import { createPhotoRoutes } from './photos/routes.js';
import { createPulseRoutes } from './pulse/routes.js';
import { createPushRoutes } from './push/routes.js';
import { createSiteRoutes } from './sites/routes.js';
import { createUserRoutes } from './users/routes.js';

export function createApp(dependencies) {
  const app = new Hono();

  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createUserRoutes(dependencies));
  app.route('/', createEventRoutes(dependencies));
  app.route('/', createDispatchRoutes(dependencies));
  app.route('/', createOutcomeRoutes(dependencies));
  app.route('/', createPhotoRoutes(dependencies));
  app.route('/', createSiteRoutes(dependencies));
  app.route('/', createArticleRoutes(dependencies));
  app.route('/', createPulseRoutes(dependencies));
  app.route('/', createEarningRoutes(dependencies));
  app.route('/', createCompanyRoutes(dependencies));
  app.route('/', createPushRoutes(dependencies));

  app.notFound(c =>
    sendError(
      c,
      new ApiError('not_found', 'No route matches this method and path'),
    ),
  );
  app.onError(createErrorHandler(dependencies.logger));
  return app;
}
