import { useRef, useState } from 'react';
import { messageOf } from '../services/failure';

export interface QuickTask<Args extends unknown[]> {
  run(...args: Args): void;
  /** The Korean message of the last failure. */
  error: string | null;
}

export interface Task<Args extends unknown[] = []> extends QuickTask<Args> {
  isBusy: boolean;
}

/** Something that a tap sets off. Taps are ignored while it runs, so impatience makes no duplicates. */
export function useQuickTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): QuickTask<Args> {
  const isRunning = useRef(false);
  const [error, setError] = useState<string | null>(null);

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setError(null);
    setError(await work(...args).then(() => null, messageOf));
    isRunning.current = false;
  };
  return { error, run: (...args) => void run(...args) };
}

/** A task slow enough to show as busy, which draws its component twice more. */
export function useTask<Args extends unknown[] = []>(work: (...args: Args) => Promise<unknown>): Task<Args> {
  const [isBusy, setIsBusy] = useState(false);
  const task = useQuickTask((...args: Args) => {
    setIsBusy(true);
    return work(...args).finally(() => setIsBusy(false));
  });
  return { ...task, isBusy };
}
