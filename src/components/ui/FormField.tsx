import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "./Text";

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" size="sm" tone="error">
      {message}
    </Text>
  );
}

export function FormField({ label, hint, error, children }: PropsWithChildren<FormFieldProps>) {
  return (
    <View className="gap-2">
      <Text size="sm" weight="semibold">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text size="sm" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
