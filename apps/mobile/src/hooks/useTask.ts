import { useRef, useState } from 'react';
import { messageOf } from '../services/failure';

export interface Task<Args extends unknown[] = []> {
  run(...args: Args): void;
  isBusy: boolean;
  /** The Korean message of the last failure. */
  error: string | null;
}

/** Something that a tap sets off. Taps are ignored while it runs, so impatience makes no duplicates. */
export function useTask<Args extends unknown[] = []>(work: (...args: Args) => Promise<unknown>): Task<Args> {
  const isRunning = useRef(false);
  const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, error: null });

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    const error = await work(...args).then(() => null, messageOf);
    isRunning.current = false;
    setState({ isBusy: false, error });
  };
  return { ...state, run: (...args) => void run(...args) };
}
