import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDevice } from '@/contexts/useDevice';
import { getLocalizer, type Localizer } from '@/lib/format/localizer';
import { resolveLanguage } from '@/lib/format/resolveLanguage';

/** Replaces the app after a render error or when the store cannot be opened. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = usePhoneLocalizer();
  return (
    <FullScreen>
      <StateMessage
        icon={TriangleAlert}
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <Button label={t('common.recovery.action')} onPress={() => resetErrorBoundary()} />
      </StateMessage>
    </FullScreen>
  );
}

/** Replaces the app when a later release wrote the store. */
export function NewerFormatScreen() {
  const { t } = usePhoneLocalizer();
  return (
    <FullScreen>
      <StateMessage
        icon={CircleArrowUp}
        title={t('common.newerFormat.title')}
        message={t('common.newerFormat.message')}
      />
    </FullScreen>
  );
}

/** These screens cannot rely on the stored language setting. */
function usePhoneLocalizer(): Localizer {
  return getLocalizer(resolveLanguage(useDevice().phoneInfo.getLanguageTags()));
}

function FullScreen({ children }: { children: ReactNode }) {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow px-4 py-12">
      {children}
    </ScrollView>
  );
}
