import { ageInYears } from '@sherbet/core/age';
import { beforeAll, expect, it } from 'vitest';
import { seedDemo } from '../src/demo/seedDemo';
import { type Parent, serverForFile, TODAY } from './support/scenario';
import { signUp } from './support/testServer';

const server = serverForFile();
let parent: Parent;
const read = async (path: string) => (await parent.call('GET', path)).body;

beforeAll(async () => {
  await seedDemo(server.services, 'apple');
  parent = await signUp(server.url, { name: 'parent' });
});

it('gives the stand-in user a toddler, a seven-year-old and a fourteen-year-old, ready to read', async () => {
  const { children } = await read('/home');
  expect(children.map(({ birthDate }) => ageInYears(birthDate, TODAY))).toEqual([2, 7, 14]);
  for (const child of children) Object.assign(child, await read(`/children/${child.id}/texts`));
  const ready = { status: 'ready' };
  expect(children).toMatchObject(Array(3).fill({ typeKey: expect.any(String), report: ready, guide: ready }));
  expect(children.flatMap(({ guide }) => guide.signals)).not.toEqual([]);
});

it('gives each child twelve weeks of guides and check-ins, and two checks', async () => {
  for (const { id } of (await read('/home')).children) {
    expect(await read(`/children/${id}/weekly-guides`)).toHaveLength(12);
    expect(await read(`/children/${id}/observations`)).toHaveLength(2);
    expect((await read(`/children/${id}/check-ins`)).length).toBeGreaterThan(60);
  }
});

it('changes nothing when run again', async () => {
  const before = await read('/home');
  await seedDemo(server.services, 'apple');
  expect(await read('/home')).toEqual(before);
});
