import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Provider, SignInInput } from '@sherbet/core/api/account';
import { alarms } from './alarms';
import { type Backend, createBackend } from './backend';
import type { StorePort } from './billing';
import { watchConnection } from './connectivity';
import { createHttpClient } from './httpClient';
import { identityTokenFrom } from './identityToken';
import { createNotifier, type Notifier } from './notifier';
import type { Vault } from './savedSession';
import { SERVER_ADDRESS } from './serverAddress';
import type { Sharing } from './sharedFile';
import { sharing } from './sharing';
import type { PhoneStorage } from './storage';
import { vault } from './vault';

/** Everything outside the app's own code. Tests hand the app another. */
export interface Device {
  backend: Backend;
  storage: PhoneStorage;
  vault: Vault;
  notifier: Notifier;
  sharing: Sharing;
  /** The app store. While it is null, only local mode offers ad removal. */
  appStore: StorePort | null;
  identityTokenFrom(provider: Provider): Promise<SignInInput | null>;
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

export const thisDevice: Device = {
  backend: createBackend(createHttpClient(SERVER_ADDRESS)),
  storage: AsyncStorage,
  vault,
  notifier: createNotifier(alarms),
  sharing,
  appStore: null,
  identityTokenFrom,
  watchConnection,
};
