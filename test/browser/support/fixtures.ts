import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { addDays, addMonths, koreaDay } from '@sherbet/core/calendar';
import { launchServer } from '../../../apps/server/test/processes/support/serverProcess';
import { startModelServer } from '../../../apps/server/test/support/modelServer';

export { expect };

export const today = () => koreaDay(Date.now());
export const daysAgo = (days: number) => addDays(today(), -days);
export const bornYearsAgo = (years: number) => addMonths(today(), -12 * years - 2);

/** One parent: their phone in the browser, and the same account over HTTP for setting up and checking. */
export class Parent {
  readonly identityToken = `local:${randomUUID()}`;
  private token = '';

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  async call(method: string, path: string, body?: object): Promise<any> {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${this.token}` };
    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
    expect(response.status, `${method} ${path}`).toBe(200);
    return response.json();
  }

  async connect() {
    this.token = (await this.call('POST', '/auth/apple', { identityToken: this.identityToken })).token;
  }

  async register({
    nickname = '하늘맘',
    model = false,
    selfAnswers = undefined as number[] | undefined,
  } = {}) {
    await this.connect();
    await this.call('PUT', '/me/consents', { childData: true, sensitiveData: true, model });
    await this.call('PATCH', '/me', { nickname, selfAnswers });
  }

  /** `byAxis` gives each axis's five equal answers; null leaves the child unobserved. */
  async addChild(nickname = '하늘', byAxis: number[] | null = [3, 4, 5, 3, 2, 3], years = 7) {
    const child = await this.call('POST', '/children', { nickname, birthDate: bornYearsAgo(years) });
    if (byAxis) await this.observe(child.id, byAxis);
    return child;
  }

  observe(childId: string, byAxis: number[]) {
    const answers = byAxis.flatMap((answer) => Array(5).fill(answer));
    return this.call('PUT', `/children/${childId}/observations/${randomUUID()}`, {
      answers,
      status: 'submitted',
    });
  }

  async signIn() {
    await this.page.goto(this.url);
    await this.tap('건너뛰기');
    await this.tap('Apple로 로그인');
  }

  control(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) {
    return this.control(name, role).click();
  }

  /** Only what is on the screen in front: the tabs and screens behind it stay in the page. */
  inFront(selector: string) {
    return this.page.locator(`${selector}:not([aria-hidden="true"] *)`).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).and(this.inFront('*'));
  }

  async rate(mood: number, energy: number, sleep: number) {
    for (const name of [`기분 ${mood}점`, `활력 ${energy}점`, `잠 ${sleep}점`])
      await this.tap(new RegExp(name), 'radio');
  }

  async ask(message: string) {
    await this.page.getByLabel('상담 메시지').fill(message);
    await this.tap('보내기');
  }
}

export const test = base.extend<
  { parent: Parent },
  { model: Awaited<ReturnType<typeof startModelServer>>; serverUrl: string }
>({
  model: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const model = await startModelServer();
      await use(model);
      await model.stop();
    },
    { scope: 'worker' },
  ],
  // The model is used only by a parent who consents, so one server shows both writers.
  serverUrl: [
    async ({ model }, use) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), 'sherbet-browser-'));
      const server = launchServer({ DATA_DIR, MODEL_OPERATOR: '시험용 운영사', ...model.env });
      await use(await server.url);
      await server.end();
      rmSync(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  parent: async ({ page, serverUrl, model }, use) => {
    const parent = new Parent(page, serverUrl);
    const problems: string[] = [];
    model.play('good');
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(serverUrl))
        problems.push(request.url());
    });
    // The buttons use one fixed test user; each test needs its own.
    await page.route('**/auth/*', (route) =>
      route.continue({ postData: { identityToken: parent.identityToken } }),
    );
    await use(parent);
    expect(problems, 'crashes and requests to other hosts').toEqual([]);
  },
});
