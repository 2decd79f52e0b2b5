import { Mutex } from 'es-toolkit';
import { v5 as createNameUuid } from 'uuid';
import { AppError } from '@/lib/errors/AppError';
import { getLocalizer } from '@/lib/format/localizer';
import { removeHiddenCoordinates } from '@/lib/records/coordinates';
import { buildImageFileName } from '@/lib/records/recordNames';
import type { RecordImageRenderer, RecordImageRequest } from '@/types/image.types';
import type { FileStore } from '@/types/storage.types';
import type { RecordService } from './record.service';
import type { SettingsService } from './settings.service';
import type { ShareService } from './share.service';
import { IMAGES_DIRECTORY } from './storage/directories';
import type { TargetService } from './target.service';

interface Dependencies {
  fileStore: FileStore;
  imageRenderer: RecordImageRenderer;
  records: RecordService;
  targets: TargetService;
  settings: SettingsService;
  sharing: ShareService;
}

type ImageContent = Omit<RecordImageRequest, 'variant'>;

export type ImageService = ReturnType<typeof createImageService>;

export function createImageService({
  fileStore,
  imageRenderer,
  records,
  targets,
  settings,
  sharing,
}: Dependencies) {
  const imageMutex = new Mutex();

  function loadContent(recordId: string): ImageContent {
    const record = records.loadRecord(recordId);
    if (!record) throw new AppError('recordUnreadable', `Record ${recordId} is missing or unreadable`);
    return { record: removeHiddenCoordinates(record), target: targets.getTarget(record.targetId) };
  }

  /** The directory name is a hash of everything that the image shows, so an outdated file never matches. */
  function computeImagePath({ record, target }: ImageContent): string {
    const language = settings.getLanguage();
    const contentHash = createNameUuid(
      JSON.stringify([{ ...record, imagePath: null }, target, language]),
      record.id,
    );
    return `${IMAGES_DIRECTORY}/${record.id}/${contentHash}/${buildImageFileName(record, target, getLocalizer(language))}`;
  }

  async function renderImageIfMissing(recordId: string): Promise<string> {
    const content = loadContent(recordId);
    const imagePath = computeImagePath(content);
    if (fileStore.hasFile(imagePath)) return imagePath;

    const bytes = await imageRenderer.renderImage({ ...content, variant: 'full' });
    const wasEditedDuringRender = computeImagePath(loadContent(recordId)) !== imagePath;
    if (wasEditedDuringRender) return renderImageIfMissing(recordId);

    // The path is stored first, so a crash cannot leave a file that deleting the record would miss.
    records.replaceImagePath(recordId, imagePath);
    await fileStore.writeFile(imagePath, (writeChunk) => writeChunk(bytes));
    return imagePath;
  }

  /** Returns the path of the PNG that agrees with the record, its target and the current language. */
  async function prepareImage(recordId: string): Promise<string> {
    await imageMutex.acquire();
    try {
      return await renderImageIfMissing(recordId);
    } finally {
      imageMutex.release();
    }
  }

  async function loadImage(recordId: string): Promise<Uint8Array> {
    return fileStore.readFile(await prepareImage(recordId));
  }

  /** Returns a JPEG, which is not stored. */
  async function renderThumbnail(recordId: string): Promise<Uint8Array> {
    return imageRenderer.renderImage({ ...loadContent(recordId), variant: 'thumbnail' });
  }

  async function shareImage(recordId: string) {
    await sharing.shareFile(await prepareImage(recordId), 'image/png');
  }

  return { loadImage, renderThumbnail, shareImage };
}
