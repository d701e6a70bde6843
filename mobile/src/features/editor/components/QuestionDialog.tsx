import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Dialog, PushButton } from '../../../shared/components';
import type { Asking } from '../hooks/usePlaceQuestions';
import { FAR_KILOMETRES } from '../surroundings';

export function QuestionDialog({
  question,
  isOpen,
  answer,
}: Asking): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={isOpen}
      icon="location-outline"
      tone="warning"
      title={t(`editor.question.${question}.title`)}
      message={t(`editor.question.${question}.message`, {
        kilometres: FAR_KILOMETRES,
      })}
      confirm={{
        label: t(`editor.question.${question}.yes`),
        onPress: () => answer('yes'),
      }}
      onClose={() => answer('cancel')}
    >
      {question !== 'far' && (
        <PushButton
          variant="plain"
          label={t(`editor.question.${question}.no`)}
          onPress={() => answer('no')}
        />
      )}
    </Dialog>
  );
}
