import { expect, test, today } from './support/fixtures';

test('offline, the cached report shows and a check-in syncs once back online', async ({
  parent,
  context,
}) => {
  await parent.register();
  const { id } = await parent.addChild();
  await parent.signIn();
  await expect(parent.control('리포트 보기')).toBeVisible();
  await context.setOffline(true);

  await parent.tap('리포트 보기');
  await expect(parent.text(/창의성\(100점\)/).first()).toBeAttached();
  await expect(parent.control('다시 만들기')).toBeDisabled();
  await parent.tap('뒤로');
  await parent.tap('오늘 컨디션 기록하기');
  await parent.rate(4, 3, 2);
  await parent.tap('저장');
  await expect(parent.text('보내기를 기다리는 중')).toBeVisible();
  expect(await parent.call('GET', `/children/${id}/check-ins`)).toEqual([]);

  await context.setOffline(false);
  await expect(parent.text('보내기를 기다리는 중')).toBeHidden();
  expect(await parent.call('GET', `/children/${id}/check-ins`)).toMatchObject([{ date: today(), mood: 4 }]);
});

test('behind a Wi-Fi login page the app launches from its cache, and the queue drains by itself afterwards', async ({
  parent,
  page,
}) => {
  await parent.register();
  const { id } = await parent.addChild();
  await parent.signIn();
  await parent.tap('가이드', 'tab');
  await expect(parent.text('기록 없이 만든 가이드')).toBeVisible();

  const api = /\/(home|children)/;
  await page.route(api, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }));
  await page.reload();
  await expect(parent.inFront('[data-testid="hexagon-shape"]')).toBeVisible();
  await parent.tap('오늘 컨디션 기록하기');
  await parent.rate(1, 2, 3);
  await parent.tap('저장');
  await expect(parent.text('보내기를 기다리는 중')).toBeVisible();
  await page.reload();
  await parent.tap('가이드', 'tab');
  await expect(parent.text('기록 없이 만든 가이드')).toBeVisible();

  await page.unroute(api);
  await expect(parent.text('기록 1개를 담은 가이드')).toBeVisible({ timeout: 45_000 });
  expect(await parent.call('GET', `/children/${id}/check-ins`)).toHaveLength(1);
});

test('offline, the chat keeps typed text and still shows the safety banner', async ({
  parent,
  page,
  context,
}) => {
  await parent.register();
  await parent.addChild();
  await parent.signIn();
  await parent.tap('상담', 'tab');
  await context.setOffline(true);
  await page.getByLabel('상담 메시지').fill('아이가 사라지고 싶대요');
  await expect(parent.control('보내기')).toBeDisabled();
  await expect(parent.control(/109/, 'link')).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await parent.tap('상담', 'tab');
  await expect(page.getByLabel('상담 메시지')).toHaveValue('아이가 사라지고 싶대요');
});
