import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { describeError, toFailure } from '../services/api';

/** What the parts around a form's fields need of it. */
export interface FormStatus {
  submit: () => void;
  busy: boolean;
  /** Whether leaving now would lose something typed. */
  unsaved: boolean;
  /** Why the last save failed, unless a field shows it. */
  failure: string | undefined;
}

/** A form checked by one of core's schemas. What `save` throws is shown, and the input stays. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => Promise<unknown> | void,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<string>();
  const saving = useRef(false);

  function showFailure(error: unknown) {
    const fields = (toFailure(error).fields ?? []).filter(
      ({ path }) => get(form.getValues(), path) !== undefined,
    );
    fields.forEach(({ path, message }) => form.setError(path as Path<Input>, { message }));
    setFailure(fields.length > 0 ? undefined : describeError(error));
  }

  async function saveOnce(values: Output) {
    if (saving.current) {
      return;
    }
    saving.current = true;
    setFailure(undefined);
    try {
      await save(values);
      form.reset(form.getValues());
    } catch (error) {
      showFailure(error);
    } finally {
      saving.current = false;
    }
  }

  const { isDirty, isSubmitting } = form.formState;
  const status: FormStatus = {
    submit: () => void form.handleSubmit(saveOnce)(),
    busy: isSubmitting,
    unsaved: isDirty && !isSubmitting,
    failure,
  };
  return { ...form, ...status };
}
