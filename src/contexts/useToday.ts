import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatIsoDay } from '@/lib/records/days';

/** Checks the day at midnight and on each return to the foreground. */
function subscribeToDayChange(onChange: () => void) {
  let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

  function checkDay() {
    clearTimeout(midnightTimeout);
    if (AppState.currentState === 'background') return;
    midnightTimeout = setTimeout(checkDay, differenceInMilliseconds(startOfTomorrow(), new Date()));
    onChange();
  }

  checkDay();
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(midnightTimeout);
    subscription.remove();
  };
}

/** Returns the phone's current day as yyyy-MM-dd. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDayChange, () => formatIsoDay(new Date()));
}
