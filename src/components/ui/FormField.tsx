import { Controller, type Control, type FieldValues, type Path } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "error" | "ref" | "onBlur"
> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A `TextField` bound to the field `name` of a form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Input, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ""}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...props}
        />
      )}
    />
  );
}
