import { noop } from 'es-toolkit';
import { createServices, type Services } from '@/services/createServices';
import type { Dataset, SelectedFile } from '@/types/export.types';
import type { RecordImageRenderer } from '@/types/image.types';
import type { MeasurementRecord } from '@/types/record.types';
import type { FakeDevice } from '@dev/createFakeDevice';
import { createScenarioDevice } from '@dev/scenarios';

/** The "image" is the JSON of what it would show. */
export const JSON_IMAGE_RENDERER: RecordImageRenderer = {
  renderImage: ({ record: { note, lat, lon }, target }) =>
    Promise.resolve(encodeText(JSON.stringify({ note, lat, lon, target }))),
};

/** Opens the device's stores as the app does at start-up. */
export function openServices(device: FakeDevice): Services {
  return createServices(device, JSON_IMAGE_RENDERER);
}

export function setUpServices(dataset: Partial<Dataset> = {}): Services & { device: FakeDevice } {
  const device = createScenarioDevice({ buildDataset: () => dataset });
  return { ...openServices(device), device };
}

/** Returns the whole records that a restart would find, newest first. Throws if one has lost its payload. */
export function readStoredRecords(device: FakeDevice): MeasurementRecord[] {
  const { records } = openServices(device);
  return records.store.getState().map(({ id }) => {
    const record = records.loadRecord(id);
    if (!record) throw new Error(`Record ${id} has no readable payload`);
    return record;
  });
}

export function getLastSharedFile({ log }: FakeDevice) {
  const file = log.sharedFiles.at(-1);
  if (!file) throw new Error('No file was shared');
  return { ...file, text: new TextDecoder().decode(file.bytes) };
}

export function buildSelectedFile(content: Uint8Array | string): SelectedFile {
  const bytes = typeof content === 'string' ? encodeText(content) : content;
  return { sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes), releaseFile: noop };
}

export async function importContent({ imports }: Services, content: Uint8Array | string) {
  await imports.applyImport(await imports.planImport(buildSelectedFile(content)));
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
