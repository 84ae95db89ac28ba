import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type * as v from 'valibot';

import type { ActionFailure, Outcome } from '@/state/outcome';

/** A form validated by `schema`. A failure of `submitValues` is shown at the fields that it names. */
export function useSchemaForm<Values extends FieldValues>(
  schema: v.GenericSchema<Values, Values>,
  defaultValues: DefaultValues<Values>,
  submitValues: (values: Values) => Promise<Outcome<unknown>>,
) {
  const form = useForm<Values>({ resolver: valibotResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;
  const [failure, setFailure] = useState<ActionFailure | null>(null);

  async function handleValidValues(values: Values) {
    const outcome = await submitValues(values);
    if (outcome.ok) {
      return;
    }
    const fieldErrors = Object.entries(outcome.failure.fields ?? {}).filter(
      ([name]) => name in values,
    );
    for (const [name, message] of fieldErrors) {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
    setFailure(fieldErrors.length === 0 ? outcome.failure : null);
  }

  function submitForm() {
    if (!isSubmitting) {
      setFailure(null);
      void form.handleSubmit(handleValidValues)();
    }
  }

  return { control: form.control, setFocus: form.setFocus, submitForm, isSubmitting, failure };
}
