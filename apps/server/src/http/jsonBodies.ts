import type { FastifyInstance } from 'fastify';
import { Refusal } from '../features/refusal';

export const BODY_LIMIT_KB = 64;
const NESTING_LIMIT = 8;

const nestsDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, depth - 1)));

/** JSON only. An empty body counts as none, since clients send the content type on every call. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    void parse(request, body, (error, value: unknown) => {
      if (error)
        return done(new Refusal(400, 'malformed_json', '보낸 내용이 올바른 JSON이 아니어서 읽을 수 없어요.'));
      if (!nestsDeeperThan(value, NESTING_LIMIT)) return done(null, value);
      done(
        new Refusal(
          400,
          'too_deep',
          `보낸 내용이 너무 깊게 겹쳐 있어요. ${NESTING_LIMIT}단계까지 받을 수 있어요.`,
        ),
      );
    });
  });
}
