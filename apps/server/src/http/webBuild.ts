import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_BUILD_FOLDER } from '../paths';

/** Files whose path changes with their content. */
const VERSIONED = /[\\/]dist[\\/](?:_expo|assets|fonts)[\\/]/;

export async function serveWebBuild(app: FastifyInstance): Promise<void> {
  if (!existsSync(WEB_BUILD_FOLDER)) return;
  await app.register(fastifyStatic, {
    root: WEB_BUILD_FOLDER,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      void reply.header(
        'cache-control',
        VERSIONED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}
