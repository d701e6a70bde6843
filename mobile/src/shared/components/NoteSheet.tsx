import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import {
  problemText,
  useKeyboardIsUp,
  useLeaveGuard,
  useSheetDraft,
} from '../utils';
import { AppText } from './AppText';
import { PushButton } from './PushButton';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

interface NoteSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  note: { label: string; input: z.ZodString; initial?: string };
  /** Under the note, such as photos. While unsaved, it is guarded as typed text is. */
  attached?: { view: ReactNode; isUnsaved: boolean };
  /** Names what the note is about. With it, a half-written note outlives the session and the app. */
  draftKey?: string;
  confirm: { label: string; tone?: Tone; busy: boolean };
  /** Why the last try saved nothing, in words. */
  failure?: string;
  onConfirm(note: string): void;
  onClose(): void;
  /** Above the note. */
  children?: ReactNode;
}

/** Confirms one action with a note, and asks before it drops typed text. */
export function NoteSheet({
  note,
  attached,
  draftKey,
  confirm,
  failure,
  onConfirm,
  onClose,
  children,
  ...sheet
}: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const keyboardIsUp = useKeyboardIsUp();
  const [isAsking, setAsking] = useState(false);
  const { initial = '' } = note;
  const { control, handleSubmit, reset, setValue, clearErrors, formState } =
    useForm({
      resolver: zodResolver(z.object({ text: note.input })),
      defaultValues: { text: '' },
    });
  const typed = useWatch({ control, name: 'text' });
  const hasText = typed.trim() !== '' && typed !== initial;
  const isUnsaved = hasText || Boolean(attached?.isUnsaved);
  // So long a note pushes the error beneath it out of sight.
  const isTooLong = formState.errors.text?.message === 'tooLong';
  const max = note.input.maxLength ?? undefined;
  const guard = useLeaveGuard(sheet.visible && isUnsaved);
  useEffect(() => {
    if (sheet.visible) {
      reset({ text: initial });
      setAsking(false);
    }
  }, [sheet.visible, initial, reset]);
  // A colleague's work can make a required note optional while the sheet is open.
  useEffect(() => clearErrors(), [note.input.minLength, clearErrors]);
  useSheetDraft(
    sheet.visible ? draftKey : undefined,
    hasText ? typed : null,
    kept => setValue('text', kept),
  );

  const askOrClose = (): void => {
    Keyboard.dismiss();
    if (isUnsaved) {
      setAsking(true);
    } else {
      onClose();
    }
  };
  const stay = (): void => {
    setAsking(false);
    guard.stay();
  };
  const leave = (): void => {
    onClose();
    guard.leave();
  };

  // The harmless choice is lowest, where a second tap on the button that opened the sheet lands.
  const footer =
    isAsking || guard.isAsking ? (
      <>
        <Notice
          tone="warning"
          title={t('common.leaveForm.title')}
          message={t('common.leaveForm.message')}
        />
        <PushButton
          variant="tinted"
          tone="danger"
          label={t('common.leaveForm.leave')}
          onPress={leave}
        />
        <PushButton label={t('common.leaveForm.stay')} onPress={stay} />
      </>
    ) : (
      <>
        {isTooLong && (
          <AppText variant="label" tone="danger">
            {problemText(t, 'tooLong', { max })}
          </AppText>
        )}
        {failure && <Notice tone="danger" message={failure} />}
        <PushButton
          large
          {...confirm}
          // A sheet that is sliding away can still be tapped.
          onPress={handleSubmit(({ text }) => sheet.visible && onConfirm(text))}
        />
        {!keyboardIsUp && (
          <PushButton
            variant="outline"
            tone="neutral"
            label={t('common.cancel')}
            onPress={askOrClose}
          />
        )}
      </>
    );

  return (
    <Sheet {...sheet} onClose={askOrClose} footer={footer}>
      {children}
      <FormTextField
        control={control}
        name="text"
        label={note.label}
        max={max}
        multiline
      />
      {attached?.view}
    </Sheet>
  );
}
