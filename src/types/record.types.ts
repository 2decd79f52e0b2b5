import { z } from 'zod';
import { barometerPayloadSchema, barometerPreviewSchema } from './barometer.types';
import { createRangeSchema, idSchema, noteSchema, timestampSchema } from './common.types';
import { lightPayloadSchema } from './light.types';
import {
  levelPayloadSchema,
  levelPreviewSchema,
  vibrationPayloadSchema,
  vibrationPreviewSchema,
} from './motion.types';
import { nfcPayloadSchema, nfcPreviewSchema } from './nfc.types';
import { signalPayloadSchema, signalPreviewSchema } from './signal.types';
import { soundPayloadSchema, soundPreviewSchema } from './sound.types';

export const RECORD_KINDS = ['signal', 'sound', 'light', 'vibration', 'level', 'barometer', 'nfc'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

const categorySchema = z.enum(['signal', 'sensors', 'rfnfc']);
export type RecordCategory = z.infer<typeof categorySchema>;

const recordMetadataSchema = z.object({
  id: idSchema,
  targetId: idSchema.nullable(),
  surveyId: idSchema.nullable(),
  category: categorySchema,
  takenAt: timestampSchema,
  /** Minutes east of UTC where the reading was taken. */
  utcOffsetMinutes: z.int().min(-720).max(840),
  held: z.boolean(),
  note: noteSchema,
  lat: createRangeSchema({ min: -90, max: 90 }).nullable(),
  lon: createRangeSchema({ min: -180, max: 180 }).nullable(),
  accuracyM: z.number().nonnegative().nullable(),
  includeChart: z.boolean(),
  includeNeighbors: z.boolean(),
  includeCoordinates: z.boolean(),
  /** Relative to the FileStore root. The file can be missing, and is then rendered again. */
  imagePath: z.string().nullable(),
  phoneModel: z.string(),
  appVersion: z.string(),
});
export type RecordMetadata = z.infer<typeof recordMetadataSchema>;

// Both record schemas are compiled, which validates about 6 times as fast in an interpreter such as Hermes.

export const recordSchema = z.compile(
  z.discriminatedUnion('kind', [
    recordMetadataSchema.extend({ kind: z.literal('signal'), payload: signalPayloadSchema }),
    recordMetadataSchema.extend({ kind: z.literal('sound'), payload: soundPayloadSchema }),
    recordMetadataSchema.extend({ kind: z.literal('light'), payload: lightPayloadSchema }),
    recordMetadataSchema.extend({ kind: z.literal('vibration'), payload: vibrationPayloadSchema }),
    recordMetadataSchema.extend({ kind: z.literal('level'), payload: levelPayloadSchema }),
    recordMetadataSchema.extend({ kind: z.literal('barometer'), payload: barometerPayloadSchema }),
    recordMetadataSchema.extend({ kind: z.literal('nfc'), payload: nfcPayloadSchema }),
  ]),
);
export type MeasurementRecord = z.infer<typeof recordSchema>;

/** A record as lists need it: preview holds only the payload fields that a row shows. */
export const recordSummarySchema = z.compile(
  z.discriminatedUnion('kind', [
    recordMetadataSchema.extend({ kind: z.literal('signal'), preview: signalPreviewSchema }),
    recordMetadataSchema.extend({ kind: z.literal('sound'), preview: soundPreviewSchema }),
    recordMetadataSchema.extend({ kind: z.literal('light'), preview: lightPayloadSchema }),
    recordMetadataSchema.extend({ kind: z.literal('vibration'), preview: vibrationPreviewSchema }),
    recordMetadataSchema.extend({ kind: z.literal('level'), preview: levelPreviewSchema }),
    recordMetadataSchema.extend({ kind: z.literal('barometer'), preview: barometerPreviewSchema }),
    recordMetadataSchema.extend({ kind: z.literal('nfc'), preview: nfcPreviewSchema }),
  ]),
);
export type RecordSummary = z.infer<typeof recordSummarySchema>;

export type PayloadByKind = { [Kind in RecordKind]: Extract<MeasurementRecord, { kind: Kind }>['payload'] };
export type PreviewByKind = { [Kind in RecordKind]: Extract<RecordSummary, { kind: Kind }>['preview'] };

/** A kind with its payload. The mapped form lets a generic function index a per-kind table without a cast. */
export type Reading<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: { kind: K; payload: PayloadByKind[K] };
}[Kind];

export type RecordTime = Pick<RecordMetadata, 'takenAt' | 'utcOffsetMinutes'>;

/** A reading as it stood at Hold or Save. Its id becomes the record's, so a retried save stores one record. */
export type FrozenReading = Reading & RecordTime & Pick<RecordMetadata, 'id' | 'held'>;

export type ImageOptions = Pick<RecordMetadata, 'includeChart' | 'includeNeighbors' | 'includeCoordinates'>;

/** The fields that can change after saving. Measured values cannot. */
export type RecordAnnotations = ImageOptions &
  Pick<RecordMetadata, 'targetId' | 'surveyId' | 'note' | 'lat' | 'lon' | 'accuracyM'>;
