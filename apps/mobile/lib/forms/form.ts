import { check, type FieldIssue } from '@intercity/core/contract/common/field-problems';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, type FailureCode } from '../api/api-error';
import { errorMessage, issueMessage } from '../api/error-message';
import { useT } from '../i18n/language';

interface Options<Schema extends z.ZodType, Values extends FieldValues> {
  /** Usually a call's `body`, so that the form and the server refuse the same things. */
  schema: Schema;
  defaultValues: Values;
  /** Shapes the fields into the schema's input, where the two differ. */
  toInput?: (values: Values) => unknown;
  /** Refusals that belong beside a field. */
  errorFields?: Partial<Record<FailureCode, FieldPath<NoInfer<Values>>>>;
  /** An edit sends `changed()`, so that it cannot undo what was changed elsewhere since the form opened. */
  onSubmit: (checked: z.output<Schema>, values: Values, changed: () => Partial<z.output<Schema>>) => unknown;
}

export interface CheckedForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no field, for `ErrorBanner`. */
  error: unknown;
}

/** The fields of `checked` whose input is no longer what the form opened with. */
function changedFields<Checked>(checked: Checked, before: unknown, after: unknown): Partial<Checked> {
  const differs = (name: string): boolean => JSON.stringify(get(before, name)) !== JSON.stringify(get(after, name));
  return Object.fromEntries(Object.entries(checked ?? {}).filter(([name]) => differs(name))) as Partial<Checked>;
}

/** react-hook-form, with the schema's and the server's complaints translated and put beside their fields. */
export function useCheckedForm<Schema extends z.ZodType, Values extends FieldValues>({
  schema,
  defaultValues,
  toInput = (values) => values,
  errorFields,
  onSubmit,
}: Options<Schema, Values>): CheckedForm<Values> {
  const t = useT();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const [error, setError] = useState<unknown>(null);
  const busy = form.formState.isSubmitting;

  const showIssues = (issues: FieldIssue[]): void => {
    const placed = issues.filter(({ path }) => get(form.getValues(), path) !== undefined);
    // Backwards, so that the first issue has the last word and the focus.
    for (const issue of [...placed].reverse())
      form.setError(issue.path as FieldPath<Values>, { message: issueMessage(issue, t) }, { shouldFocus: true });
    const fields = issues.filter((issue) => !placed.includes(issue));
    if (fields.length > 0) setError(new ApiError('invalid_input', 400, { fields }));
  };

  const showFailure = (failure: unknown): void => {
    if (!(failure instanceof ApiError)) return setError(failure);
    const field = errorFields?.[failure.code];
    if (field) form.setError(field, { message: errorMessage(failure, t) }, { shouldFocus: true });
    else if (failure.details.fields) showIssues(failure.details.fields);
    else setError(failure);
  };

  const checkAndSend = async (values: Values): Promise<void> => {
    const input = toInput(values);
    const result = check(schema, input);
    if ('issues' in result) return showIssues(result.issues);
    const changed = (): Partial<z.output<Schema>> =>
      changedFields(result.value, toInput(form.formState.defaultValues as Values), input);
    try {
      await onSubmit(result.value, values, changed);
    } catch (failure) {
      showFailure(failure);
    }
  };

  const submit = (): void => {
    if (busy) return;
    setError(null);
    form.clearErrors();
    void form.handleSubmit(checkAndSend)();
  };

  return { ...form, submit, busy, error };
}
