import type { Terms } from '@intercity/core/contract/rental/terms';
import { editUsualTerms } from '@intercity/core/contract/rental/vehicles';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { toast } from '@/components/Toast';
import { Toggle } from '@/components/Toggle';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { FormScreen, LoadingForm } from './FormScreen';
import { useEditUsualTerms, useUsualTerms } from './queries';
import { changedTerms, termsDraftOf, termsInputOf } from './terms-draft';
import { TermsFields } from './TermsFields';

function UsualTermsForm({ terms }: { terms: Terms }): ReactNode {
  const t = useT();
  const edit = useEditUsualTerms();
  const [opened] = useState(termsDraftOf(terms));
  const form = useCheckedForm({
    schema: editUsualTerms.body,
    defaultValues: { terms: opened, applyToFleet: true },
    toInput: (draft) => ({ ...draft, terms: termsInputOf(draft.terms) }),
    onSubmit: async (checked, draft) => {
      await edit.mutateAsync({ body: { ...checked, terms: changedTerms(checked.terms, draft.terms, opened) } });
      toast(t('common.saved'));
    },
  });
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('fleet.terms.title')}
        subtitle={t('fleet.terms.subtitle')}
        form={form}
        next={edit.isSuccess ? '/agency/vehicles' : undefined}
      >
        <Controller
          control={form.control}
          name="applyToFleet"
          render={({ field }) => (
            <Toggle
              label={t('fleet.terms.apply')}
              hint={t('fleet.terms.applyHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <TermsFields />
      </FormScreen>
    </FormProvider>
  );
}

export function UsualTermsScreen(): ReactNode {
  const t = useT();
  const usual = useUsualTerms();
  return usual.data ? (
    <UsualTermsForm terms={usual.data.terms} />
  ) : (
    <LoadingForm title={t('fleet.terms.title')} query={usual} />
  );
}
