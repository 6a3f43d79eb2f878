import { randomUUID } from 'node:crypto';
import { koreaDay } from '@sherbet/core/calendar';
import { answersOf, signUp } from '../../support/testServer';

export const RATINGS = { mood: 4, energy: 3, sleep: 2 };
export const NOTE = '놀이터에서 한참 놀았어요.';

/** These servers run on the real clock, so dates follow it. */
export const checkInPath = (child, day = koreaDay(Date.now())) => `/children/${child.id}/check-ins/${day}`;

export async function parentWithChild(url, options = {}) {
  const parent = await signUp(url, options);
  return { parent, child: await parent.addChild({ birthDate: `${new Date().getFullYear() - 8}-05-10` }) };
}

export const submitObservation = (call, child) =>
  call('PUT', `/children/${child.id}/observations/${randomUUID()}`, {
    answers: answersOf(2, 4, 5, 3, 1, 3),
    status: 'submitted',
  });

/** A family that has used the core of the app, including both kinds of encrypted text. */
export async function settledFamily(url) {
  const { parent, child } = await parentWithChild(url);
  await submitObservation(parent.call, child);
  await parent.call('PUT', checkInPath(child), { ...RATINGS, note: NOTE });
  await parent.call('GET', `/children/${child.id}/weekly-guide`);
  await parent.call('POST', `/children/${child.id}/chat`, { text: '밤에 잠을 안 자려고 해요.' });
  const everything = async (call) => ({
    home: (await call('GET', '/home')).body,
    chat: (await call('GET', `/children/${child.id}/chat`)).body,
  });
  return { parent, everything };
}
