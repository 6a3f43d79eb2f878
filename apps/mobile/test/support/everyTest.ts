import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetPhone } from './phone';

// Hermes lacks these, so no test may pass by using them.
for (const name of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat']) delete Intl[name];

// The stack navigator touches a deprecated module as it loads.
const { warn } = console;
console.warn = (message, ...rest) => /^InteractionManager/.test(message) || warn(message, ...rest);

jest.spyOn(console, 'error');

beforeEach(async () => {
  setTimeZone('Asia/Seoul');
  jest.useFakeTimers({
    now: new Date('2027-01-06T19:00:00+09:00'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  resetPhone();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.clearAllTimers();
  // React reports a crashed screen, a duplicate key and the like only here.
  expect(console.error).not.toHaveBeenCalled();
});
