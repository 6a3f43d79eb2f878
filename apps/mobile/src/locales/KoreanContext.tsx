import { t, type TFunction } from 'i18next';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import './setUp';

const Korean = createContext<TFunction>(t);

/** `useTranslation` copies the whole i18next instance for each caller, so the app calls it once. */
export function KoreanProvider({ children }: PropsWithChildren): ReactNode {
  return <Korean value={useTranslation().t}>{children}</Korean>;
}

export const useKorean = (): TFunction => useContext(Korean);
