import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { ListCard } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { ScrollBody } from '@/layouts/ScrollBody';
import { TabLayout } from '@/layouts/Tab.layout';
import { APPEARANCES, LANGUAGES, type Language } from '@/types/settings.types';
import { ChoiceRow } from './components/ChoiceRow';
import { DeleteAllRow } from './components/DeleteAllRow';
import { MeasuringSettings } from './components/MeasuringSettings';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  id: 'Bahasa Indonesia',
};

export function SettingsScreen() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();

  return (
    <TabLayout title={t('common.tabs.settings')}>
      <ScrollBody>
        <ListCard>
          <ChoiceRow
            name="language"
            icon={Languages}
            options={[null, ...LANGUAGES]}
            getOptionLabel={(language) =>
              language ? LANGUAGE_NAMES[language] : t('settings.options.system')
            }
          />
          <ChoiceRow
            name="appearance"
            icon={SunMoon}
            options={APPEARANCES}
            getOptionLabel={(appearance) => t(`settings.options.${appearance}`)}
          />
        </ListCard>
        <Section title={t('settings.measuring')}>
          <MeasuringSettings />
        </Section>
        <Section title={t('settings.data')}>
          <ListCard>
            <Row
              icon={DatabaseBackup}
              title={t('backup.title')}
              hasChevron
              onPress={() => navigation.navigate('backup')}
            />
            <DeleteAllRow />
          </ListCard>
        </Section>
        <ListCard>
          <Row
            icon={Info}
            title={t('settings.about.title')}
            hasChevron
            onPress={() => navigation.navigate('about')}
          />
        </ListCard>
        <Footnote>{t('common.referenceNotice')}</Footnote>
      </ScrollBody>
    </TabLayout>
  );
}
