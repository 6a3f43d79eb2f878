import { afterAll, beforeAll, expect, it } from 'vitest';

// Phones' JavaScript engine has no Intl.Segmenter. Nothing here is imported until it is gone.
const modules = import.meta.glob('../src/**/*.ts');
const { Segmenter } = Intl;

beforeAll(() => void Reflect.deleteProperty(Intl, 'Segmenter'));
afterAll(() => void Object.assign(Intl, { Segmenter }));

it('loads every module', async () => {
  expect('Segmenter' in Intl).toBe(false);
  const loaded = await Promise.all(Object.values(modules).map((load) => load()));
  expect(loaded.length).toBeGreaterThan(40);
});

it('still counts graphemes', async () => {
  const { textLength } = await import('../src/text');
  expect(textLength('하늘👨‍👩‍👧')).toBe(3);
});
