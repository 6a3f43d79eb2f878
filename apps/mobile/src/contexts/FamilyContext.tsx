import type { ChildOverview, Home } from '@sherbet/core/api/home';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { onHome } from '../services/effects';
import { useParentStore, usePreference, useWaitingEffects } from './ParentStoreContext';
import { requiredContext } from './requiredContext';

/** Home as the parent should see it: the server's, with this phone's waiting writes laid over it. */
export interface Family extends Home {
  selectedChild: ChildOverview | null;
  selectChild(childId: string): void;
}

const [Provider, useFamily] = requiredContext<Family>('family');
export { useFamily };

export function FamilyProvider({ home, children }: PropsWithChildren<{ home: Home }>): ReactNode {
  const { preferences } = useParentStore();
  const effects = useWaitingEffects();
  const selectedId = usePreference(({ selectedChildId }) => selectedChildId);

  const family = useMemo((): Family => {
    const shown = effects.reduce(onHome, home);
    return {
      ...shown,
      selectedChild: shown.children.find(({ id }) => id === selectedId) ?? shown.children[0] ?? null,
      selectChild: (selectedChildId) => preferences.remember({ selectedChildId }),
    };
  }, [home, effects, selectedId, preferences]);

  return <Provider value={family}>{children}</Provider>;
}
