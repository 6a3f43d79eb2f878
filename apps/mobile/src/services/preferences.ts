import type { ChatInput } from '@sherbet/core/api/chat';
import { t } from 'i18next';
import { Failure } from './failure';
import { pack, type PhoneStorage, unpack } from './storage';
import { Watched } from './watched';

export type UnsentMessage = ChatInput & { id: string };

/** What is kept for a parent on this phone only. */
export interface Preferences {
  selectedChildId: string | null;
  /** Null until the parent has been asked. */
  wantsReminders: boolean | null;
  /** A draft that the parent put aside, so launch does not return to it. */
  pausedDraftId: string | null;
  selfAnswers: (number | null)[] | null;
  /** By child. */
  typedChat: Record<string, string>;
  unsentChat: Record<string, UnsentMessage[]>;
}

const DEFAULTS: Preferences = {
  selectedChildId: null,
  wantsReminders: null,
  pausedDraftId: null,
  selfAnswers: null,
  typedChat: {},
  unsentChat: {},
};

export const preferencesKey = (parentId: string): string => `preferences/${parentId}`;

export class PreferenceStore extends Watched<Preferences> {
  private isStopped = false;

  constructor(
    private readonly storage: PhoneStorage,
    private readonly key: string,
  ) {
    super(DEFAULTS);
  }

  async load(): Promise<void> {
    this.set({ ...DEFAULTS, ...unpack<Preferences>(await this.storage.getItem(this.key).catch(() => null)) });
  }

  /** Shows at once, and rejects if the phone could not keep it. */
  async save(changes: Partial<Preferences>): Promise<void> {
    this.set({ ...this.get(), ...changes });
    if (this.isStopped) return;
    await this.storage.setItem(this.key, pack(this.get())).catch(() => {
      throw new Failure('storage', t('failure.storage'));
    });
  }

  /** For a choice that does no harm if it lasts only until the app closes. */
  remember(changes: Partial<Preferences>): void {
    this.save(changes).catch(() => undefined);
  }

  stop(): void {
    this.isStopped = true;
  }
}
