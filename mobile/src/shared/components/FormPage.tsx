import { useCallback, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { joinFacts } from '../../i18n';
import type { LeaveGuard } from '../utils';
import { AppText } from './AppText';
import { PushButton } from './PushButton';
import { LeaveDialog } from './Dialog';
import { FieldErrorContext } from './Field';
import type { FieldError } from './Field';
import { Notice } from './Notice';
import { Page } from './Page';

export interface SavableForm {
  /** Why the last try saved nothing, in words. */
  failure: string | undefined;
  isSaving: boolean;
  guard: LeaveGuard;
  save(): void;
}

interface FormPageProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  form: SavableForm;
  children: ReactNode;
}

/** Repeats a field's error beside the button, since the field may be out of sight or under the keyboard. */
export function FormPage({
  saveLabel,
  form,
  children,
  ...page
}: FormPageProps): ReactElement {
  const [errors, setErrors] = useState<FieldError[]>([]);
  const holdError = useCallback((error: FieldError) => {
    setErrors(held => [...held, error]);
    return () => setErrors(held => held.filter(other => other !== error));
  }, []);
  const [first] = errors;

  return (
    <Page
      {...page}
      footer={
        <>
          {first ? (
            <AppText testID="form-error" variant="label" tone="danger">
              {joinFacts(first.label, first.error)}
            </AppText>
          ) : (
            form.failure && <Notice tone="danger" message={form.failure} />
          )}
          <PushButton
            label={saveLabel}
            busy={form.isSaving}
            onPress={form.save}
          />
        </>
      }
    >
      <FieldErrorContext value={holdError}>{children}</FieldErrorContext>
      <LeaveDialog guard={form.guard} />
    </Page>
  );
}
