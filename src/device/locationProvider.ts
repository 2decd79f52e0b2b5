import * as Location from 'expo-location';
import type { LocationProvider } from '@/types/location.types';
import type { PermissionStatus } from '@/types/source.types';
import { mapPermissionResponse } from './permissionStatus';

/** High accuracy uses GNSS, which needs no network. Declining the settings dialog would reject the watch. */
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

/** A watch can begin with the cached position of an earlier site. */
const MAX_FIX_AGE_MS = 15_000;

export function createLocationProvider(): LocationProvider {
  return {
    permission: {
      getStatus: async () => mapLocationResponse(await Location.getForegroundPermissionsAsync()),
      requestAccess: async () => mapLocationResponse(await Location.requestForegroundPermissionsAsync()),
    },
    isEnabled: () => Location.hasServicesEnabledAsync(),

    // getCurrentPositionAsync cannot be cancelled, so a single fix is also taken from a watch.
    watchPosition(onFix, onError) {
      const startMs = Date.now();
      let isWatching = true;

      function handleLocation({ coords, timestamp }: Location.LocationObject) {
        if (!isWatching || timestamp < startMs - MAX_FIX_AGE_MS) return;
        onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
      }

      function handleError(error: unknown) {
        if (isWatching) onError(error);
      }

      const pendingSubscription = Location.watchPositionAsync(
        WATCH_OPTIONS,
        handleLocation,
        handleError,
      ).catch(handleError);
      return () => {
        isWatching = false;
        void pendingSubscription.then((subscription) => subscription?.remove());
      };
    },
  };
}

/** On Android, response.granted is also true for a coarse-only grant, which does not cover cell queries. */
function mapLocationResponse(response: Location.LocationPermissionResponse): PermissionStatus {
  return response.android?.accuracy === 'coarse' ? 'approximate' : mapPermissionResponse(response);
}
