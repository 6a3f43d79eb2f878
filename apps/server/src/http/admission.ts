import { idField } from '@sherbet/core/api/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { found, Refusal } from '../features/refusal';
import type { Services } from '../features/services';
import { bearerToken, sessionFinder } from '../features/signIn/sessions';

type Hook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function rateLimiter(
  app: FastifyInstance,
  max: number,
  keyGenerator?: (request: FastifyRequest) => string,
): Hook {
  const count = app.createRateLimit({ max, timeWindow: 60_000, ...(keyGenerator && { keyGenerator }) });
  return async (request, reply) => {
    const verdict = await count(request);
    if (verdict.isAllowed || !verdict.isExceeded) return;
    void reply.header('retry-after', verdict.ttlInSeconds);
    throw new Refusal(
      429,
      'too_many_requests',
      `요청이 너무 많아요. ${verdict.ttlInSeconds}초 뒤에 다시 시도해 주세요.`,
    );
  };
}

/**
 * Guests are limited by address and parents by account, so the many parents behind one carrier's
 * address never use up each other's requests.
 */
export function admissionHooks(
  app: FastifyInstance,
  services: Services,
): { admitGuest: Hook; admitParent: Hook } {
  const { requestsPerMinute } = services.settings;
  const admitGuest = rateLimiter(app, requestsPerMinute);
  const limitParent = rateLimiter(app, requestsPerMinute, ({ parent }) => parent.id);
  const findSession = sessionFinder(services);

  const admitParent: Hook = async (request, reply) => {
    const { childId } = request.params as { childId?: string };
    const token = bearerToken(request.headers.authorization);
    const visitor =
      token && (await findSession(token, childId ? (idField.safeParse(childId).data ?? null) : null));
    if (!visitor) {
      await admitGuest(request, reply);
      throw new Refusal(401, 'signed_out', '로그인이 필요해요. 다시 로그인해 주세요.');
    }
    request.parent = visitor.parent;
    await limitParent(request, reply);
    if (childId !== undefined) request.child = found(visitor.child);
    void reply.header('cache-control', 'no-store');
  };
  return { admitGuest, admitParent };
}
