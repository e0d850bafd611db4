import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldNote } from '@/components/FieldNote';
import { LeaveGuard } from '@/components/LeaveGuard';
import { QueryView, type Loadable } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import type { CheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';

interface Props<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: CheckedForm<Values>;
  submitLabel?: string;
  isUploading?: boolean;
  /** Where to go, once the form is saved. */
  next: Href | undefined;
  children: ReactNode;
}

/** The frame of an agency's form: its button, what stops it, and a question before leaving it unsaved. */
export function FormScreen<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const t = useT();
  const { title, subtitle, form, submitLabel = t('common.save'), isUploading = false, next, children } = props;
  const { errors, isDirty } = form.formState;
  // In an effect, so that the guard has stood down by then.
  useEffect(() => {
    if (next) router.dismissTo(next);
  }, [next]);
  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <FieldNote
        error={Object.keys(errors).length > 0 ? t('fleet.form.hasErrors') : undefined}
        hint={isUploading ? t('fleet.form.waitForPhotos') : undefined}
      />
      <Button label={submitLabel} busy={form.busy} disabled={isUploading} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      {children}
      <LeaveGuard when={(isDirty || isUploading) && !next} />
    </Screen>
  );
}

/** Stands in for a form until what it opens with has loaded. */
export function LoadingForm({ title, query }: { title: string; query: Loadable<unknown> }): ReactNode {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
