import { attempt, chunk } from 'es-toolkit';
import { z, type ZodType } from 'zod';
import { AppError } from '@/lib/errors/AppError';
import { KIND_DEFINITIONS } from '@/lib/kinds/kindDefinitions';
import { classifyRsrp } from '@/lib/signal/quality';
import type { Dataset } from '@/types/export.types';
import { recordSchema, type MeasurementRecord } from '@/types/record.types';
import { surveySchema } from '@/types/survey.types';
import { targetSchema } from '@/types/target.types';

export const RECORDS_FILE_NAME = 'records.json';

/** The file is parsed as one string, which Hermes limits to 256 MiB. */
export const MAX_IMPORT_BYTES = 250_000_000;

const FORMAT_NAME = 'mastmeter-records';
const FORMAT_VERSION = 1;
const RECORDS_PER_CHUNK = 100;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

/** records is validated separately, one record at a time, because it can be large. */
const contentSchema = z.object({
  targets: z.array(targetSchema),
  surveys: z.array(surveySchema),
  records: z.array(z.unknown()),
});

/** Yields the text of records.json in pieces, with one record per line. imagePath has no meaning on another phone. */
export function* serializeDataset({ targets, surveys, records }: Dataset): Generator<string> {
  yield `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},\n"targets":${JSON.stringify(targets)},\n"surveys":${JSON.stringify(surveys)},\n"records":[\n`;
  for (const [index, batch] of chunk(records, RECORDS_PER_CHUNK).entries()) {
    const lines = batch.map((record) => JSON.stringify({ ...record, imagePath: null }));
    yield (index > 0 ? ',\n' : '') + lines.join(',\n');
  }
  yield '\n]}\n';
}

/** Tells a damaged records.json from a foreign file when text cannot be parsed. */
export function hasFormatName(text: string): boolean {
  return text.includes(FORMAT_NAME);
}

/** Throws an AppError that tells a foreign file, a newer version and a damaged file apart. */
export function parseRecordsFile(text: string): z.infer<typeof contentSchema> {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError && hasFormatName(text))
    throw new AppError('importDamaged', 'The file is not valid JSON', { cause: syntaxError });

  const header = headerSchema.safeParse(json).data;
  if (!header) throw new AppError('importForeign', `The file has no "${FORMAT_NAME}" header`);
  if (header.version > FORMAT_VERSION)
    throw new AppError('importNewerVersion', `File version ${header.version} exceeds ${FORMAT_VERSION}`);
  return parseContent(contentSchema, json);
}

export function parseImportedRecord(json: unknown): MeasurementRecord {
  const record = parseContent(recordSchema, json);
  const hasWrongQuality =
    record.kind === 'signal' && record.payload.qualityBand !== classifyRsrp(record.payload.rsrp);
  if (hasWrongQuality || record.category !== KIND_DEFINITIONS[record.kind].category) {
    throw new AppError(
      'importDamaged',
      `The category or qualityBand of record ${record.id} contradicts its values`,
    );
  }
  return record;
}

function parseContent<Value>(schema: ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success)
    throw new AppError('importDamaged', 'A value in the file failed validation', { cause: result.error });
  return result.data;
}
