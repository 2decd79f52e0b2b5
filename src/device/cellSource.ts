import { CELL_SAMPLE_INTERVAL_MS } from '@/lib/signal/createSignalMeter';
import { parseCellSnapshot } from '@/lib/signal/parseCellSnapshot';
import type { CellInfoModule } from '@/types/cellSnapshot.types';
import type { CellSource } from '@/types/device.types';
import type { CellState } from '@/types/signal.types';
import type { Permission } from '@/types/source.types';

/** The code with which CellInfoModule.kt rejects a SecurityException. */
const PERMISSION_ERROR_CODE = 'ERR_CELL_PERMISSION';

/** cellInfoModule is null on iOS, which has no cell information API. */
export function createCellSource(
  cellInfoModule: CellInfoModule | null,
  locationPermission: Permission,
): CellSource {
  async function getStatus(): Promise<CellState> {
    if (!cellInfoModule?.hasTelephony()) return { status: 'unsupported', statusReason: null, sample: null };
    try {
      return parseCellSnapshot(await cellInfoModule.getSnapshot());
    } catch (error) {
      if (isPermissionError(error)) return { status: 'noPermission', statusReason: null, sample: null };
      throw error;
    }
  }

  return {
    permission: locationPermission,
    isAvailable: () => Promise.resolve(cellInfoModule?.hasTelephony() ?? false),
    getStatus,

    subscribe(onSample, onError) {
      let isSubscribed = true;
      let isQueryPending = false;

      async function pollStatus() {
        if (isQueryPending) return;
        isQueryPending = true;
        try {
          const cellState = await getStatus();
          if (isSubscribed) onSample(cellState);
        } catch (error) {
          if (isSubscribed) onError(error);
        } finally {
          isQueryPending = false;
        }
      }

      void pollStatus();
      const interval = setInterval(() => void pollStatus(), CELL_SAMPLE_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(interval);
      };
    },
  };
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
}
