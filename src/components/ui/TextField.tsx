import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useColors } from "@/hooks/useColors";
import { mergeClasses } from "@/lib/classNames";

import { FormField, type FormFieldProps } from "./FormField";
import { useFontClass } from "./Text";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function Input({ className, ...props }: InputProps) {
  return (
    <TextInput
      placeholderTextColor={useColors().muted}
      className={mergeClasses("text-foreground", useFontClass("regular"), className)}
      {...props}
    />
  );
}

export type TextFieldProps = FormFieldProps & InputProps;

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  return (
    <FormField label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        // No line height: iOS draws a single-line input off-centre with one.
        className={mergeClasses(
          "min-h-12 rounded-md border bg-page px-3 text-[16px]",
          error === undefined ? "border-edge" : "border-error",
        )}
        {...props}
      />
    </FormField>
  );
}
