import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type { z } from "zod";

import { DomainError } from "@domain/common/errors";

import { getErrorMessage } from "@/utils/errors";
import { showErrorToast } from "@/utils/toast";

import { useIsMounted } from "./useIsMounted";

interface SchemaFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => unknown;
}

/**
 * A form validated by a domain schema. An error thrown by `onSubmit` appears on the field that it
 * names, or else as `submitError`, or as a toast once the form has unmounted. Typed values stay.
 */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;
  const isMounted = useIsMounted();

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!isMounted()) return showErrorToast(error);
      const field = error instanceof DomainError ? error.field : undefined;
      const target = field && field in form.getValues() ? (field as Path<Input>) : "root";
      form.setError(target, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  async function submit() {
    if (!isSubmitting) await form.handleSubmit(submitValues)();
  }

  return { ...form, submit, isSubmitting, isDirty, submitError: errors.root?.message };
}
