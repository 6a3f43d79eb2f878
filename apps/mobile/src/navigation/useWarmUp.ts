import { zodResolver } from '@hookform/resolvers/zod';
import Slider from '@react-native-community/slider';
import { checkInInput } from '@sherbet/core/api/checkIns';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

const PAUSE_MS = 100;

/** The bundler runs a module when it is first named, so naming these loads them. The evening's check-in comes first. */
const SLOW_TO_LOAD = [() => checkInInput, () => [useForm, zodResolver, Slider], () => FlashList];

/** Loads the large libraries one at a time while Home is being read, so that no tap waits for them. */
export function useWarmUp(): void {
  useEffect(() => {
    const timers = SLOW_TO_LOAD.map((load, place) => setTimeout(load, (place + 1) * PAUSE_MS));
    return () => timers.forEach(clearTimeout);
  }, []);
}
