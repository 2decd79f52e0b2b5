import { buildRecord, buildTarget } from '@dev/data/builders';
import { getLastSharedFile, JSON_IMAGE_RENDERER, setUpServices } from '@test/openServices';

const target = buildTarget();
const record = buildRecord({ id: '3f9a1c20-0000-4000-8000-000000000000', targetId: target.id });
const renderImage = jest.spyOn(JSON_IMAGE_RENDERER, 'renderImage');

type TestServices = ReturnType<typeof setUpServices>;

async function setUpWithStoredImage(): Promise<TestServices> {
  const services = setUpServices({ targets: [target], records: [record] });
  await services.images.loadImage(record.id);
  renderImage.mockClear();
  return services;
}

test('shares the image under a readable name', async () => {
  const { images, device } = await setUpWithStoredImage();
  await images.shareImage(record.id);
  expect(getLastSharedFile(device).name).toBe(
    'Signal_Harbour-Tower_12_Roof_Antenna-1_2027-01-08_143205_3f9a1c20.png',
  );
});

test('reuses a stored image', async () => {
  const { images } = await setUpWithStoredImage();
  await images.loadImage(record.id);
  expect(renderImage).not.toHaveBeenCalled();
});

test.each<[string, (services: TestServices) => void]>([
  ['the record', ({ records }) => records.updateRecords([record.id], { includeChart: false })],
  ['its target', ({ targets }) => targets.updateTarget(target, { ...target, floor: '13' })],
  ['the language', ({ settings }) => settings.updateSetting('language', 'ja')],
])('a change to %s discards the stored image', async (_subject, applyChange) => {
  const services = await setUpWithStoredImage();
  applyChange(services);
  expect(services.device.files.size).toBe(0);
});

test("replaces the image after the phone's language changes", async () => {
  const { images, device } = await setUpWithStoredImage();
  device.simulation.languageTags = ['es-MX'];
  await images.loadImage(record.id);
  expect([...device.files.keys()]).toEqual([expect.stringContaining('/Señal_')]);
});

test('an edit during rendering is in the image that is shared', async () => {
  const { images, records, device } = setUpServices({ records: [record] });
  renderImage.mockImplementationOnce(() => {
    records.updateRecords([record.id], { note: 'edited' });
    return Promise.resolve(new Uint8Array());
  });
  await images.shareImage(record.id);
  expect(getLastSharedFile(device).text).toContain('edited');
});

test('opens one share sheet for two taps', async () => {
  const { images, device } = await setUpWithStoredImage();
  const shareFile = jest.spyOn(device.shareSheet, 'shareFile').mockReturnValue(new Promise(jest.fn()));
  void images.shareImage(record.id);
  await images.shareImage(record.id);
  expect(shareFile).toHaveBeenCalledTimes(1);
});
