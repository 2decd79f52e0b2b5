import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/form/FormField';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useInlineError } from '@/contexts/useInlineError';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { createSurveyFormSchema } from '@/lib/surveys/surveyFormSchema';
import type { Survey } from '@/types/survey.types';

export function RenameSurveySheet({ survey, onClose }: { survey: Survey; onClose: () => void }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { surveys } = useServices();
  const { errorMessage, tryAction } = useInlineError();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSurveyFormSchema(localizer).pick({ name: true })),
    defaultValues: { name: survey.name },
  });

  const saveName = handleSubmit(({ name }) => {
    if (tryAction(() => surveys.renameSurvey(survey.id, name))) onClose();
  });

  return (
    <Sheet
      title={t('surveys.rename')}
      hasUnsavedText={formState.isDirty}
      errorMessage={errorMessage}
      onClose={onClose}
      actions={<Button label={t('common.save')} icon={Check} onPress={() => void saveName()} />}
    >
      <FormField control={control} name="name" label={t('surveys.form.name')} selectTextOnFocus />
    </Sheet>
  );
}
