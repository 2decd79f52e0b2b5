import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { fileSystemMock, mockFiles } from '@test/fileSystemMock';
import { createDisk } from './disk';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createPdfPrinter } from './pdfPrinter';
import { createShareSheet } from './shareSheet';
import { createViewCapturer } from './viewCapturer';

jest.mock(
  'expo-file-system',
  () => jest.requireActual<{ fileSystemMock: object }>('@test/fileSystemMock').fileSystemMock,
);
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

beforeEach(() => mockFiles.clear());

describe('the file store', () => {
  test('writes all chunks to a path under the documents directory', async () => {
    await createFileStore().writeFile('a/b.png', (writeChunk) =>
      [Uint8Array.of(1), Uint8Array.of(2)].forEach(writeChunk),
    );
    expect([...mockFiles]).toEqual([['file:///documents/a/b.png', [1, 2]]]);
  });

  test('keeps the previous content and no partial file when a write fails', async () => {
    mockFiles.set('file:///documents/b.png', [9]);
    const write = createFileStore().writeFile('b.png', (writeChunk) => {
      writeChunk(Uint8Array.of(1));
      throw new Error('ENOSPC');
    });
    await expect(write).rejects.toThrow('ENOSPC');
    expect([...mockFiles]).toEqual([['file:///documents/b.png', [9]]]);
  });

  test('ignores the deletion of a missing directory', () => {
    expect(() => createFileStore().deleteDirectory('images')).not.toThrow();
  });
});

test.each([
  [5_000_000, true],
  [5_000_000_000, false],
  [null, false],
])('%p free bytes give isFull %p', (freeBytes, expectedIsFull) => {
  fileSystemMock.Paths.availableDiskSpace = freeBytes;
  expect(createDisk().isFull()).toBe(expectedIsFull);
});

test.each([
  ['ios', 0],
  ['android', 1],
] as const)('on %s, releasing a picked file leaves %i files', async (platform, expectedFileCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockFiles.set('file:///picked.json', [1]);
  (await createFilePicker().selectFile())?.releaseFile();
  expect(mockFiles.size).toBe(expectedFileCount);
});

test('the share sheet gets a file URI and the MIME type', async () => {
  await createShareSheet().shareFile('exports/a.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///documents/exports/a.csv', { mimeType: 'text/csv' });
});

describe('the printer', () => {
  const A4_LAYOUT = { widthPt: 595, heightPt: 842, marginPt: 40 };

  beforeEach(() => {
    mockFiles.set('file:///cache/Print/a.pdf', [7]);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 });
  });

  test('passes the page size and the iOS margins', async () => {
    await createPdfPrinter().printHtml('<p>', A4_LAYOUT);
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      textZoom: 100,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    });
  });

  test('returns the PDF and leaves no copy in the cache', async () => {
    await expect(createPdfPrinter().printHtml('<p>', A4_LAYOUT)).resolves.toEqual(Uint8Array.of(7));
    expect(mockFiles.size).toBe(0);
  });

  test('clearCache deletes the Print directory', () => {
    createPdfPrinter().clearCache();
    expect(mockFiles.size).toBe(0);
  });
});

describe('the view capturer', () => {
  const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

  function capturePng(platform: 'android' | 'ios', content: number[]) {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(2);
    jest.mocked(captureRef).mockResolvedValue(platform === 'ios' ? '/tmp/a.png' : 'file:///tmp/a.png');
    mockFiles.set('file:///tmp/a.png', content);
    return createViewCapturer().captureView(
      { current: null },
      { format: 'png', widthPx: 1080, heightPx: 2000 },
    );
  }

  test.each([
    ['android', 1080, 2000],
    ['ios', 540, 1000],
  ] as const)('on %s, 1080 × 2000 px is requested as %i × %i', async (platform, width, height) => {
    await capturePng(platform, PNG_TRAILER);
    expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject({ width, height });
  });

  test('rejects a truncated PNG', async () => {
    await expect(capturePng('android', [0x89, 0x50])).rejects.toThrow('has no trailer');
  });

  test('releases the temporary file', async () => {
    await capturePng('android', PNG_TRAILER);
    expect(releaseCapture).toHaveBeenCalledWith('file:///tmp/a.png');
  });
});
