import { clamp } from 'es-toolkit';
import { roundToDigits } from '@/lib/math/roundToDigits';
import { SOUND_OFFSET_RANGE_DB, type SoundPayload } from '@/types/sound.types';
import type { SoundLevels } from './createSoundAnalyzer';

export const REFERENCE_LEVEL_RANGE_DB = { min: 20, max: 140 };

/** rawDb has no offset in it, so a second calibration replaces the first. */
export function computeSoundOffset(
  referenceDb: number,
  rawDb: number,
): { offsetDb: number; isLimited: boolean } {
  const differenceDb = roundToDigits(referenceDb - rawDb, 1);
  const offsetDb = clamp(differenceDb, SOUND_OFFSET_RANGE_DB.min, SOUND_OFFSET_RANGE_DB.max);
  return { offsetDb, isLimited: offsetDb !== differenceDb };
}

export function buildSoundPayload(levels: SoundLevels, offsetDb: number): SoundPayload {
  const applyOffset = (levelDb: number) => roundToDigits(levelDb + offsetDb, 1);
  return {
    dbA: applyOffset(levels.dbA),
    leq: applyOffset(levels.leq),
    max: applyOffset(levels.max),
    peak: applyOffset(levels.peak),
    offset: offsetDb,
    durationSec: Math.floor(levels.durationSec),
    isClipped: levels.isClipped,
  };
}
