import { Button, LinkButton } from '@/components/ui/Button';
import { useDevice } from '@/contexts/useDevice';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { SettingsPage } from '@/types/device.types';

export function SystemSettingsButton({ page, isLink = false }: { page: SettingsPage; isLink?: boolean }) {
  const { t } = useLocalizer();
  const { systemSettings } = useDevice();
  const { showError } = useFeedback();
  const ButtonComponent = isLink ? LinkButton : Button;
  return (
    <ButtonComponent
      label={t('common.openSettings')}
      onPress={() => void systemSettings.openPage(page).catch(showError)}
    />
  );
}
