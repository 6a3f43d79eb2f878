import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export const useIsOnline = (): boolean => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
