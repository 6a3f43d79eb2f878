import type { FastifyRequest } from 'fastify';
import { Refusal } from '../features/refusal';
import type { Settings } from '../settings';

const LOOPBACK_HOST = /^(?:127\.0\.0\.1|localhost|\[::1\])(?::\d+)?$/i;
const PROXY_HEADER = /^(?:forwarded|via|x-forwarded-.+|x-real-ip|cf-connecting-ip|true-client-ip)$/;

/** Outside production anyone can sign in, so no other site, host name or proxy may reach the server. */
export function outsiderRefusal({ mode }: Settings, { headers }: FastifyRequest): Refusal | undefined {
  const { host = '', origin } = headers;
  const isOwnOrigin = origin === undefined || origin === `http://${host}`;
  const isOwnHost = mode === 'phone' || LOOPBACK_HOST.test(host);
  if (isOwnOrigin && isOwnHost && !Object.keys(headers).some((name) => PROXY_HEADER.test(name)))
    return undefined;
  return new Refusal(403, 'local_only', '로컬 모드에서는 이 컴퓨터에서 직접 보낸 요청만 받아요.');
}
