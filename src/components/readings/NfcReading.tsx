import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import { DividedList } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Footnote } from '@/components/ui/Notice';
import { Quantity } from '@/components/ui/Quantity';
import { Row } from '@/components/ui/Row';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import { joinParts } from '@/lib/format/text';
import { getFailureCause } from '@/lib/nfc/nfcStatistics';
import type { NfcAttempt } from '@/types/nfc.types';
import { LargeValue } from './LargeValue';
import { ALL_SECTIONS, type ReadingProps } from './reading.types';
import { ReadingSection } from './ReadingSection';

export function NfcReading({
  payload: { attempts, successPct, avgMs },
  sections = ALL_SECTIONS,
}: ReadingProps<'nfc'>) {
  const { t, formatNumber } = useLocalizer();
  const successCount = attempts.filter((attempt) => attempt.ok).length;
  return (
    <>
      <ReadingSection>
        <LargeValue value={`${formatNumber(successPct)}%`} caption={t('nfc.fields.successRate')} />
        <StatisticRow
          statistics={[
            { label: t('nfc.reads'), value: `${successCount}/${attempts.length}` },
            { label: t('nfc.fields.averageTime'), value: formatNumber(avgMs), unit: 'ms' },
          ]}
        />
      </ReadingSection>
      {sections.details && <NfcAttemptSection attempts={attempts} />}
    </>
  );
}

export function NfcAttemptSection({ attempts }: { attempts: NfcAttempt[] }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <ReadingSection>
      <View className="-my-3">
        <DividedList>
          {attempts.map((attempt, index) => (
            <Row
              key={index}
              leading={
                <Icon
                  icon={attempt.ok ? CircleCheck : CircleX}
                  tone={attempt.ok ? 'success' : 'danger'}
                  size={24}
                />
              }
              title={t('nfc.attempt', { number: index + 1 })}
              subtitle={
                attempt.ok
                  ? joinParts(attempt.tagType, attempt.uid)
                  : t(`nfc.failures.${getFailureCause(attempt)}`)
              }
              value={<Quantity value={formatNumber(attempt.ok ? attempt.ms : null)} unit="ms" />}
            />
          ))}
        </DividedList>
      </View>
      <Footnote>{t('nfc.timingNote')}</Footnote>
    </ReadingSection>
  );
}
