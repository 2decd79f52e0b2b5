import type { Permission, Unsubscribe } from './source.types';

export interface Coordinates {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

export interface LocationProvider {
  permission: Permission;
  /** The state of the system location switch. */
  isEnabled: () => Promise<boolean>;
  watchPosition: (
    onFix: (coordinates: Coordinates) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
}
