import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {packageRoot} from '../package-info.ts';
import {pageHeaders} from './headers.ts';
import {notFound} from './refusal.ts';

const root = path.join(packageRoot, 'dist', 'web');

// Names in here hold a hash of the content, so they never go stale.
const hashedAssets = path.join(root, 'assets');

/** Serves the browser app, whose own router takes every other address. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const lifetime = file.startsWith(hashedAssets)
        ? 'public, max-age=31536000, immutable'
        : 'no-cache';
      const headers = {...pageHeaders, 'cache-control': lifetime};
      for (const [name, value] of Object.entries(headers)) {
        response.setHeader(name, value);
      }
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || /^\/(api|assets)\//.test(request.url)) {
      throw notFound();
    }
    return reply.sendFile('index.html');
  });
}
