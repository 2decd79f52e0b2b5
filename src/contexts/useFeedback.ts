import { selectionAsync } from 'expo-haptics';
import { toast } from 'sonner-native';
import { AppError } from '@/lib/errors/AppError';
import { useDevice } from './useDevice';
import { useLocalizer } from './useLocalizer';

const ERROR_TOAST_DURATION_MS = 6000;

/** Tells the user how an action ended. */
export function useFeedback() {
  const { disk } = useDevice();
  const { t } = useLocalizer();

  /** Native write errors carry no code, so the free space selects their message. */
  function describeError(error: unknown): string {
    if (error instanceof AppError) return t(`errors.${error.code}`);
    return t(disk.isFull() ? 'errors.storageFull' : 'errors.unexpected');
  }

  function showError(error: unknown) {
    toast.error(describeError(error), { duration: ERROR_TOAST_DURATION_MS });
  }

  function showSuccess(message: string) {
    void selectionAsync();
    toast.success(message);
  }

  /** Returns false, after showing the cause, when the synchronous action throws. */
  function tryAction(action: () => void, successMessage?: string): boolean {
    try {
      action();
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) showSuccess(successMessage);
    return true;
  }

  return { describeError, showError, showSuccess, tryAction };
}
