import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { around, drawn, launchWith, tap, tapThrice, texts } from './support/driver';
import { HANEUL } from './support/family';
import { phone } from './support/phone';

const IMAGE = 'file:///cache/shared/sherbet.png';

async function openShareCard() {
  await launchWith(HANEUL);
  await tap('리포트 보기', '이미지로 공유하기');
}

it('captures a separate card of fixed size, and shares it as one cache file', async () => {
  await openShareCard();
  await tapThrice('공유하기');
  const { props } = captureRef.mock.lastCall[0].current;
  expect(props).toMatchObject({ testID: 'share-card', collapsable: false });
  expect(StyleSheet.flatten(props.style)).toMatchObject({ width: 280, height: 476 });
  expect(phone.files.get(IMAGE)).toEqual({ content: 'iVBORw0KGgo=', encoding: 'base64' });
  expect(shareAsync.mock.calls).toEqual([[IMAGE, { mimeType: 'image/png' }]]);
});

it('puts the nickname on the card only when asked, and never an ad or text that could outgrow it', async () => {
  await openShareCard();
  expect(/하늘|2021/).not.toBeShown();
  await tap('아이 별명 넣기');
  expect('하늘이의 셔벗').toBeShown();
  expect(drawn('ad-banner')).toHaveLength(0);
  const onCard = texts(/./).filter((text) => around(text, ({ props }) => props.testID === 'share-card'));
  expect(new Set(onCard.map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));
});

it('says so when the phone cannot share', async () => {
  phone.canShare = false;
  await openShareCard();
  await tap('공유하기');
  expect('이 기기에서는 공유 기능을 쓸 수 없어요.').toBeShown();
  expect(phone.files.size).toBe(0);
});

it('exports JSON and a CSV that Excel reads as Korean, and removes both at sign-out', async () => {
  await launchWith(HANEUL);
  await tap('설정', '모든 데이터 내보내기', '컨디션 기록을 엑셀용으로 내보내기');
  const [json, csv] = phone.files.values();
  expect(JSON.parse(json.content).children).toMatchObject([{ nickname: '하늘' }]);
  expect(csv).toEqual({ content: '\ufeff날짜,기분\r\n', encoding: 'utf8' });
  await tap('로그아웃', '로그아웃하기');
  expect(phone.files.size).toBe(0);
});
