import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { WEB_BUILD_FOLDER } from '../paths';

/** Files whose path changes with their content. */
const VERSIONED = /[\\/]dist[\\/](?:_expo|assets|fonts)[\\/]/;

/** A plugin, so that the headers that guard a page are not worked out for every API call too. */
export async function serveWebBuild(app: FastifyInstance, { isHttps }: { isHttps: boolean }): Promise<void> {
  if (!existsSync(WEB_BUILD_FOLDER)) return;
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
    },
    hsts: isHttps,
  });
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
