import { z } from 'zod';
import { createRangeSchema } from './common.types';

export const MAX_NEIGHBOR_COUNT = 16;
export const TREND_SAMPLE_COUNT = 60;

export const RSRP_RANGES_DBM = { LTE: { min: -140, max: -43 }, NR: { min: -156, max: -31 } };

/** Best first. */
export const QUALITY_BANDS = ['excellent', 'good', 'fair', 'poor', 'veryPoor'] as const;
export type QualityBand = (typeof QUALITY_BANDS)[number];

/** Best first: no service is the worst result. */
export const SIGNAL_QUALITIES = [...QUALITY_BANDS, 'noService'] as const;
export type SignalQuality = (typeof SIGNAL_QUALITIES)[number];

const ratSchema = z.enum(['NR', 'LTE']);
export type Rat = z.infer<typeof ratSchema>;

// Each range covers both RATs.
const rsrpSchema = createRangeSchema(RSRP_RANGES_DBM.NR);
const rsrqSchema = createRangeSchema({ min: -43, max: 20 });
const pciSchema = z.int().min(0).max(1007);

const servingCellSchema = z.object({
  rat: ratSchema,
  rsrp: rsrpSchema,
  rsrq: rsrqSchema.nullable(),
  sinr: createRangeSchema({ min: -23, max: 40 }).nullable(),
  rssi: createRangeSchema({ min: -113, max: -51 }).nullable(),
  band: z.string().nullable(),
  pci: pciSchema.nullable(),
  tac: z.int().nonnegative().nullable(),
  cellId: z.string().regex(/^\d+$/).nullable(),
  arfcn: z.int().nonnegative().nullable(),
  frequencyMhz: z.number().nonnegative().nullable(),
  /** Time since the modem took the measurement. Null when unknown. */
  ageMs: z.number().nullable(),
});
export type ServingCell = z.infer<typeof servingCellSchema>;

const neighborCellSchema = z.object({
  rat: ratSchema,
  pci: pciSchema,
  band: z.string().nullable(),
  rsrp: rsrpSchema,
  rsrq: rsrqSchema.nullable(),
  isInterferer: z.boolean(),
});
export type NeighborCell = z.infer<typeof neighborCellSchema>;

export interface CellSample extends ServingCell {
  carrier: string | null;
  /** The LTE anchor on 5G NSA, otherwise null. */
  anchor: ServingCell | null;
  neighbors: NeighborCell[];
}

/** The causes of no service that are a property of the location, and can be saved as a finding. */
const coverageGapReasonSchema = z.enum(['noServingCell', 'unsupportedRat']);
export type CoverageGapReason = z.infer<typeof coverageGapReasonSchema>;

export type CellState =
  | { status: 'ok'; statusReason: null; sample: CellSample }
  | { status: 'noService'; statusReason: CoverageGapReason | 'airplaneMode' | 'noSim'; sample: null }
  | { status: 'noPermission'; statusReason: 'locationDisabled' | null; sample: null }
  | { status: 'unsupported'; statusReason: null; sample: null };

const trendPointSchema = z.object({
  /** Seconds relative to the reading: -59 to 0. */
  t: z.int(),
  /** Null for a second without a measurement. */
  rsrp: rsrpSchema.nullable(),
  /** Present when the serving cell or the RAT differs from the previous measurement's. */
  change: z.enum(['cell', 'rat']).optional(),
});
export type TrendPoint = z.infer<typeof trendPointSchema>;

/** With no service, rat and rsrp are null and noServiceReason gives the cause. */
export const signalPayloadSchema = servingCellSchema.extend({
  rat: ratSchema.nullable(),
  rsrp: rsrpSchema.nullable(),
  carrier: z.string().nullable(),
  qualityBand: z.enum(SIGNAL_QUALITIES),
  noServiceReason: coverageGapReasonSchema.nullable(),
  anchor: servingCellSchema.nullable(),
  trend: z.array(trendPointSchema).max(TREND_SAMPLE_COUNT),
  min: rsrpSchema.nullable(),
  avg: rsrpSchema.nullable(),
  max: rsrpSchema.nullable(),
  range: z.number().nonnegative().nullable(),
  neighbors: z.array(neighborCellSchema).max(MAX_NEIGHBOR_COUNT),
});
export type SignalPayload = z.infer<typeof signalPayloadSchema>;

/** What list rows and survey results need. */
export const signalPreviewSchema = signalPayloadSchema
  .pick({ rsrp: true, qualityBand: true, rat: true, band: true, carrier: true })
  .extend({ anchor: servingCellSchema.pick({ rsrp: true, rat: true, band: true }).nullable() });
