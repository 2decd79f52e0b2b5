import bandTables from './bandTables.json';

// bandTables.json holds the downlink figures of 3GPP TS 36.101 table 5.7.3-1 (LTE) and
// TS 38.104 tables 5.4.2.1-1, 5.4.2.3-1 and 5.4.2.3-2 (NR).

export interface Channel {
  band: string | null;
  frequencyMhz: number | null;
}

const LTE_RASTER_KHZ = 100;

/** The band list that Android reports is ignored for LTE, because it can contradict earfcn. */
export function resolveLteChannel(earfcn: number): Channel {
  const row = bandTables.lte.find(
    ({ firstEarfcn, lastEarfcn }) => earfcn >= firstEarfcn && earfcn <= lastEarfcn,
  );
  if (!row) return { band: null, frequencyMhz: null };

  const frequencyKhz = Math.round(row.downlinkLowMhz * 1000) + LTE_RASTER_KHZ * (earfcn - row.firstEarfcn);
  return { band: `B${row.band}`, frequencyMhz: frequencyKhz / 1000 };
}

export function resolveNrChannel(arfcn: number, reportedBands: number[]): Channel {
  return { band: findNrBand(arfcn, reportedBands), frequencyMhz: computeNrFrequencyMhz(arfcn) };
}

/** NR bands overlap, so the result can name several, as in "n77/n78". */
function findNrBand(arfcn: number, reportedBands: number[]): string | null {
  const rows = bandTables.nr.filter((row) => containsArfcn(row, arfcn));
  const reportedRows = rows.filter((row) => reportedBands.includes(row.band));
  const deployedRows = rows.filter((row) => !row.isRarelyDeployed);
  const bestRows = [reportedRows, deployedRows, rows].find((candidates) => candidates.length > 0);
  return bestRows?.map((row) => `n${row.band}`).join('/') ?? null;
}

function computeNrFrequencyMhz(arfcn: number): number | null {
  const raster = bandTables.nrRaster.find((row) => containsArfcn(row, arfcn));
  return raster ? (raster.offsetKhz + raster.stepKhz * (arfcn - raster.firstArfcn)) / 1000 : null;
}

function containsArfcn(row: { firstArfcn: number; lastArfcn: number }, arfcn: number): boolean {
  return arfcn >= row.firstArfcn && arfcn <= row.lastArfcn;
}
