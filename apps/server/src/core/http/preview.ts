import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { previewFolder } from '../paths';

/** Serves the app's browser build at /app/. */
export async function servePreview(
  fastify: FastifyInstance,
  sentryDsn: string | undefined,
): Promise<void> {
  // In a scope of its own, because the API reference registers the same plugin.
  await fastify.register(async (scope) => {
    await scope.register(fastifyStatic, { root: previewFolder, prefix: '/app', redirect: true });
    scope.addHook('onSend', async (request, reply) => {
      // These file names carry a hash of their content.
      if (reply.statusCode === 200 && request.url.startsWith('/app/assets/')) {
        reply.header('cache-control', 'public, max-age=31536000, immutable');
      }
    });
  });
  fastify.get('/app/diagnostics.json', () => ({ sentryDsn }));
  fastify.get('/', (_request, reply) => reply.redirect('/app/'));
}
