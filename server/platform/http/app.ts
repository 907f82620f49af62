import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import fastify, {LogController, type FastifyInstance} from 'fastify';
import type {Services} from '../context.ts';
import {allRoutes, serveApi} from './api.ts';
import {sendError} from './errors.ts';
import {describeError, logRequest} from './logging.ts';
import {serveWebApp} from './web-app.ts';

/** The contract validates, so Fastify need not load compilers of its own. */
function noJsonSchema(): never {
  throw new Error('Declare the input in the contract');
}

export function createApp(logLevel: string): FastifyInstance {
  const app = fastify({
    logger: {level: logLevel, serializers: {err: describeError}},
    requestTimeout: 30 * 60_000,
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: sendError,
    schemaController: {
      compilersFactory: {
        buildValidator: noJsonSchema,
        buildSerializer: noJsonSchema,
      },
    },
    // Only a proxy on this machine or network may name the client's address.
    trustProxy: 'loopback, uniquelocal',
  });
  app.setErrorHandler(sendError);
  if (logLevel === 'info') {
    app.addHook('onResponse', logRequest);
  }
  // Many clients label an empty body as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  return app;
}

export async function addRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  await app.register(multipart);
  await app.register(formBody);
  await serveWebApp(app);
  serveApi(app, services);
  let apiDescription: object | undefined;
  app.get('/api/openapi.json', async () => {
    const {openApiDocument} = await import('./openapi.ts');
    const endpoints = allRoutes(services).map(route => route.endpoint);
    return (apiDescription ??= openApiDocument(endpoints));
  });
  app.get('/health', (_, reply) => reply.redirect('/api/health'));
  services.modules.forEach(module => module.pages?.(app, services));
}
