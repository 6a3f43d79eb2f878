import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, getDefaultNormalizer, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { thisDevice } from '../../src/services/device';
import { signedInFamily } from './family';
import { phone } from './phone';

const tidy = getDefaultNormalizer();
/** A word joiner draws nothing, so a reader would not see it. */
const AS_READ = { normalizer: (text) => tidy(text.replaceAll('\u2060', '')) };
const STEPS = 4;

/** Lets time pass in steps, since React draws only between them and each drawing may start more work. */
export async function pass(ms = 40) {
  for (let step = 0; step < STEPS; step++) await act(() => jest.advanceTimersByTimeAsync(ms / STEPS));
}

export async function launch(api, overrides = {}) {
  render(<App device={{ ...thisDevice, backend: api, ...overrides }} />);
  await pass();
  await pass();
}

export async function launchWith(...children) {
  const family = await signedInFamily(...children);
  await launch(family.api);
  return family;
}

export async function quit() {
  screen.unmount();
  await pass();
}

export async function restart(api) {
  await quit();
  await launch(api);
}

/** The keychain outlives an uninstall. */
export async function reinstall(api) {
  await quit();
  await AsyncStorage.clear();
  await launch(api);
}

export async function setOnline(api, isConnected) {
  api.isOffline = !isConnected;
  phone.isConnected = isConnected;
  act(() => phone.connectionListeners.forEach((listener) => listener({ isConnected })));
  await pass();
}

/** The app sleeps in the background until `moment`. */
export async function wakeAt(moment) {
  const announce = (state) =>
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  announce('background');
  jest.setSystemTime(new Date(moment));
  announce('active');
  await pass();
  await pass();
}

export const texts = (text) => screen.queryAllByText(text, AS_READ);
export const labelled = (label, includeHiddenElements = false) =>
  screen.queryAllByLabelText(label, { includeHiddenElements });
export const drawn = (testID, includeHiddenElements = false) =>
  screen.queryAllByTestId(testID, { includeHiddenElements });
export const shownText = () =>
  texts(/./).map((node) => [node.props.children].flat().join('').replaceAll('\u2060', ''));

expect.extend({
  toBeShown: (text) => ({
    pass: texts(text).length > 0,
    message: () => `Looked for ${text} on a screen that says:\n${shownText().join(' | ')}`,
  }),
});

/** By its label or else its text. The last drawn is in front, as a sheet is. */
export function control(name) {
  const found = labelled(name).at(-1) ?? texts(name).at(-1);
  if (!found) throw new Error(`No ${name} on a screen that says:\n${shownText().join(' | ')}`);
  return found;
}

/** Presses each in turn, waiting as long as a change of screen takes. */
export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(control(name));
    await pass();
    await pass(600);
  }
}

export async function tapThrice(name) {
  const target = control(name);
  act(() => [1, 2, 3].forEach(() => fireEvent.press(target)));
  await pass();
  await pass(600);
}

export async function type(label, text) {
  fireEvent.changeText(control(label), text);
  await pass();
}

/** The nearest element around `node` that passes the test. */
export const around = (node, isWanted) =>
  node.parent && (isWanted(node.parent) ? node.parent : around(node.parent, isWanted));

/** Lists what the element holds, of the platform's own views only. */
export const inside = (node, isWanted) =>
  node.findAll((one) => typeof one.type === 'string' && isWanted(one));
