import type { Coordinates } from '@/types/location.types';
import type { MeasurementRecord, RecordMetadata } from '@/types/record.types';

/** 5 decimal places resolve about 1 m. */
const COORDINATE_FRACTION_DIGITS = 5;

export function getCoordinates({ lat, lon, accuracyM }: RecordMetadata): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon, accuracyM };
}

/** Returns record as it may appear in a PNG, PDF, CSV or ZIP. */
export function removeHiddenCoordinates(record: MeasurementRecord): MeasurementRecord {
  return record.includeCoordinates ? record : { ...record, lat: null, lon: null, accuracyM: null };
}

/** Uses a decimal point in every language, which is the form that map applications accept. */
export function formatCoordinates({ lat, lon, accuracyM }: Coordinates): string {
  const position = `${lat.toFixed(COORDINATE_FRACTION_DIGITS)}, ${lon.toFixed(COORDINATE_FRACTION_DIGITS)}`;
  return accuracyM === null ? position : `${position} ±${Math.ceil(accuracyM)}\u00A0m`;
}
