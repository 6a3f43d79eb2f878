import type { Consents, Parent } from '@sherbet/core/api/account';
import { useParentStore } from '../contexts/ParentStoreContext';

interface ParentChanges {
  saveConsents(consents: Consents): Promise<void>;
  saveNickname(nickname: string): Promise<void>;
}

export function useParentChanges(): ParentChanges {
  const store = useParentStore();
  const settle = (parent: Parent): void => store.changeHome((home) => ({ ...home, parent }));
  return {
    saveConsents: (consents) => store.api.saveConsents(consents).then(settle),
    saveNickname: (nickname) => store.api.changeParent({ nickname }).then(settle),
  };
}
