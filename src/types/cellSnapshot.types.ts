/** Raw Android values from modules/cell-info. An unavailable integer is 2147483647. */
export interface RawSignalStrength {
  rat: string;
  rsrp: number;
  rsrq: number;
  sinr: number;
  rssi: number;
  /** Null or absent below Android 11, where the age is unknown. */
  ageMs?: number | null;
}

export interface RawCell extends RawSignalStrength {
  isRegistered: boolean;
  /** 'none', 'primary', 'secondary' or 'unknown'. */
  connectionStatus: string;
  mcc: string | null;
  mnc: string | null;
  pci: number;
  tac: number;
  /** A string, because an NCI is a 64-bit integer. */
  cellId: string;
  arfcn: number;
  bands: number[];
}

export interface CellSnapshot {
  isLocationEnabled: boolean;
  isAirplaneModeOn: boolean;
  simState: number;
  /** MCC and MNC of the registered network, or the empty string. */
  networkOperator: string;
  carrierName: string;
  cells: RawCell[];
  signalStrengths: RawSignalStrength[];
}

/** The JavaScript side of modules/cell-info. */
export interface CellInfoModule {
  hasTelephony: () => boolean;
  getSnapshot: () => Promise<CellSnapshot>;
}
