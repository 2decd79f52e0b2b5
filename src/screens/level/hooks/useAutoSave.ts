import { useEffect, useEffectEvent, useRef } from 'react';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useSetting } from '@/contexts/useSetting';
import type { Tool } from '@/layouts/tool/useTool';
import type { LevelMeasurement } from '@/lib/motion/createLevelMeter';
import { freezeReading } from '@/services/freezeReading';

/** Saves one record per steady episode, except during Hold or while a sheet is open. */
export function useAutoSave({ value, reading, targetId, isHeld, openSheet }: Tool<LevelMeasurement>) {
  const { t } = useLocalizer();
  const { records } = useServices();
  const { tryAction } = useFeedback();
  const [isEnabled] = useSetting('levelAutoSave');
  const [steadySec] = useSetting('steadySec');
  const savedEpisodeIdRef = useRef<number | null>(null);

  const isDue = isEnabled && !isHeld && !openSheet && value !== null && value.steadyDurationSec >= steadySec;
  const dueEpisodeId = isDue ? value.episodeId : null;

  const saveReading = useEffectEvent(() => {
    if (reading)
      tryAction(() => records.saveReading(freezeReading(reading), { targetId }), t('level.autoSaved'));
  });

  useEffect(() => {
    if (dueEpisodeId === null || dueEpisodeId === savedEpisodeIdRef.current) return;
    savedEpisodeIdRef.current = dueEpisodeId;
    saveReading();
  }, [dueEpisodeId]);
}
