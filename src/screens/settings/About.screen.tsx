import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Image, View } from 'react-native';
import appIcon from '@/assets/icon.png';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/contexts/useDevice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { TopicCard } from './components/TopicCard';

const ICON_STYLE = { width: 96, height: 96, borderRadius: 24 };

export function AboutScreen() {
  const { t } = useLocalizer();
  const { phoneInfo } = useDevice();
  return (
    <StackLayout title={t('settings.about.title')}>
      <ScrollBody>
        <View className="items-center py-4">
          <Image source={appIcon} aria-hidden style={ICON_STYLE} />
          <Text variant="display" className="mt-3">
            MastMeter
          </Text>
          <Text tone="muted">{t('settings.about.version', { version: phoneInfo.appVersion })}</Text>
        </View>
        <TopicCard icon={ShieldCheck} title={t('settings.data')} message={t('settings.about.privacy')} />
        <TopicCard icon={Ruler} title={t('common.referenceOnly')} message={t('settings.about.reference')} />
      </ScrollBody>
    </StackLayout>
  );
}
