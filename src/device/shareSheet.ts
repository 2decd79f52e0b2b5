import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@/types/device.types';
import { resolveFile } from './fileStore';

export function createShareSheet(): ShareSheet {
  return { shareFile: (path, mimeType) => shareAsync(resolveFile(path).uri, { mimeType }) };
}
