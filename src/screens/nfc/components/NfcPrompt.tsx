import { clsx } from 'clsx';
import Hand from 'lucide-react-native/icons/hand';
import Nfc from 'lucide-react-native/icons/nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { NfcAttemptSection } from '@/components/readings/NfcReading';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Footnote } from '@/components/ui/Notice';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { TONE_STYLES } from '@/components/ui/theme';
import { useLocalizer } from '@/contexts/useLocalizer';
import { joinParts } from '@/lib/format/text';
import { buildNfcPayload, NFC_ATTEMPT_COUNTS } from '@/lib/nfc/nfcStatistics';
import type { NfcTest } from '../hooks/useNfcTest';

const PHASE_STYLES = {
  idle: { icon: Nfc, tone: 'muted' },
  reading: { icon: Nfc, tone: 'accent' },
  removing: { icon: Hand, tone: 'fair' },
  failed: { icon: TriangleAlert, tone: 'warning' },
} as const;

/** What to do next, with the attempts so far. */
export function NfcPrompt({
  nfcTest: { mode, attempts, remainingSec },
  phase,
}: {
  nfcTest: NfcTest;
  phase: keyof typeof PHASE_STYLES;
}) {
  const { t, formatNumber } = useLocalizer();
  const { icon, tone } = PHASE_STYLES[phase];
  const result = attempts.length > 0 ? buildNfcPayload(mode, attempts) : null;
  const progress =
    phase === 'reading' &&
    mode === 'five' &&
    t('common.progress', { done: attempts.length + 1, total: NFC_ATTEMPT_COUNTS[mode] });

  return (
    <>
      <Card>
        <View
          className={clsx(
            'mt-2 size-32 items-center justify-center self-center rounded-full',
            TONE_STYLES[tone].tint,
          )}
        >
          <View className={clsx('absolute size-22 rounded-full opacity-15', TONE_STYLES[tone].fill)} />
          <Icon icon={icon} tone={tone} size={44} />
        </View>
        <View className="gap-1">
          <Text variant="title" role="heading" aria-live="polite" className="text-center">
            {joinParts(t(`nfc.phases.${phase}.title`), progress)}
          </Text>
          <Text tone="muted" className="min-h-11 text-center">
            {t(`nfc.phases.${phase}.message`, { seconds: remainingSec })}
          </Text>
        </View>
        <StatisticRow
          statistics={[
            {
              label: t('nfc.fields.successRate'),
              value: formatNumber(result?.successPct ?? null),
              unit: '%',
            },
            { label: t('nfc.fields.averageTime'), value: formatNumber(result?.avgMs ?? null), unit: 'ms' },
          ]}
        />
      </Card>
      {result ? <NfcAttemptSection attempts={attempts} /> : <Footnote>{t('nfc.timingNote')}</Footnote>}
    </>
  );
}
