import type { Unsubscribe } from '@/types/source.types';
import type { DeviceLog } from './simulation';

/** Counts the subscription in log until the returned function is called. */
export function trackSubscription(log: DeviceLog, unsubscribe: Unsubscribe): Unsubscribe {
  log.activeSubscriptionCount++;
  return () => {
    log.activeSubscriptionCount--;
    unsubscribe();
  };
}
