import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useDraftStore } from '../../../services/drafts';
import type { DraftRoute } from '../../../services/drafts';
import { Notice, PushButton, WrapRow } from '../../../shared/components';
import { useKeyboardIsUp } from '../../../shared/utils';

interface DraftNoticeProps {
  /** The name of the screen on show. */
  screen: string;
}

/** After a sign-in or a restart, leads back to the form that was left half written. */
export function DraftNotice({ screen }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDraftStore();
  const keyboardIsUp = useKeyboardIsUp();
  const [form, setForm] = useState<DraftRoute | null>(null);
  useEffect(() => {
    drafts.latestRoute().then(setForm);
  }, [drafts]);
  if (form?.name === screen) {
    setForm(null);
  }
  if (!form || keyboardIsUp) {
    return null;
  }

  return (
    <Notice
      flush
      icon="create"
      testID="draft-notice"
      message={t('auth.draft.kept')}
    >
      <WrapRow>
        <PushButton
          label={t('auth.draft.resume')}
          onPress={() =>
            navigation.dispatch(CommonActions.navigate(form.name, form.params))
          }
        />
        <PushButton
          variant="plain"
          label={t('auth.draft.later')}
          onPress={() => setForm(null)}
        />
      </WrapRow>
    </Notice>
  );
}
