import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { SignalImageSwitches } from '@/components/records/SignalImageSwitches';
import { LinkButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { formatCoordinates, getCoordinates } from '@/lib/records/coordinates';
import type { ImageOptions, RecordSummary } from '@/types/record.types';
import { useRecordImage } from '../hooks/useRecordImage';

/** The image switches and the PNG as it will be shared. */
export function ImageSection({
  summary,
  onChange,
}: {
  summary: RecordSummary;
  onChange: (changes: Partial<ImageOptions>) => void;
}) {
  const { t } = useLocalizer();
  const { records } = useServices();
  const { tryAction } = useFeedback();
  const [regenerationCount, setRegenerationCount] = useState(0);
  const coordinates = getCoordinates(summary);
  const { targetId, note, includeChart, includeNeighbors, includeCoordinates } = summary;
  // The preview remounts, and so loads the image again, when anything that the image shows changes.
  const previewKey = JSON.stringify([
    targetId,
    note,
    includeChart,
    includeNeighbors,
    includeCoordinates,
    regenerationCount,
  ]);

  function regenerateImage() {
    if (tryAction(() => records.deleteImages([summary.id]))) setRegenerationCount(regenerationCount + 1);
  }

  return (
    <Section
      title={t('records.image.title')}
      action={<LinkButton label={t('records.image.regenerate')} onPress={regenerateImage} />}
    >
      <ListCard>
        {summary.kind === 'signal' && <SignalImageSwitches options={summary} onChange={onChange} />}
        <SwitchRow
          icon={MapPin}
          title={t('save.gps')}
          subtitle={coordinates ? formatCoordinates(coordinates) : t('records.image.noCoordinates')}
          disabled={!coordinates}
          isOn={includeCoordinates}
          onChange={(isOn) => onChange({ includeCoordinates: isOn })}
        />
        <View className="py-4">
          <ImagePreview key={previewKey} recordId={summary.id} />
        </View>
      </ListCard>
    </Section>
  );
}

function ImagePreview({ recordId }: { recordId: string }) {
  const { t } = useLocalizer();
  const { describeError } = useFeedback();
  const image = useRecordImage(recordId);

  if (image.status === 'failed') return <Notice tone="danger" message={describeError(image.error)} />;
  // The height is fixed, so that the switches above stay in place while the image changes.
  return (
    <View className="h-[520px] justify-center gap-2 rounded-2xl bg-raised p-3">
      {image.status === 'ready' ? (
        <Image
          accessible
          aria-label={t('records.image.preview')}
          source={{ uri: image.uri }}
          resizeMode="contain"
          className="flex-1"
        />
      ) : (
        <>
          <Spinner />
          <Footnote>{t('records.image.rendering')}</Footnote>
        </>
      )}
    </View>
  );
}
