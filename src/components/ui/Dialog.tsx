import { Modal, ScrollView, View } from 'react-native';
import { useLocalizer } from '@/contexts/useLocalizer';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  actions: ButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question that blocks the screen while it is mounted. */
export function Dialog({ title, message, actions, cancelLabel, onCancel }: DialogProps) {
  const { t } = useLocalizer();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-6 py-14"
      >
        <View className="w-full max-w-[342px] gap-2 rounded-[28px] border border-border bg-surface p-5">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text tone="muted" className="mb-3">
            {message}
          </Text>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

export function DiscardDialog({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }) {
  const { t } = useLocalizer();
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      actions={[{ label: t('common.discard.confirm'), variant: 'danger', onPress: onDiscard }]}
      cancelLabel={t('common.discard.keepEditing')}
      onCancel={onCancel}
    />
  );
}
