import { useFamily } from '../contexts/FamilyContext';

/** Whether the server has yet to hear something that a text about these children would rest on. */
export const useIsWaiting = (...childIds: (string | null)[]): boolean =>
  useFamily().waiting.some(
    (effect) =>
      !(effect.kind === 'set' && effect.set.status === 'draft') &&
      childIds.includes(effect.kind === 'parent' ? null : effect.childId),
  );
