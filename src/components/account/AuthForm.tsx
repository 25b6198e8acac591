import { range } from "es-toolkit";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { ButtonProps } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

const STEP_COUNT = 2;

interface AuthFormProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  step?: 1 | 2;
  action: ButtonProps;
  /** Why `action` failed. */
  error?: string;
}

function StepIndicator({ step }: { step: number }) {
  return (
    <View className="mb-2 flex-row items-center gap-1.5">
      {range(STEP_COUNT).map((index) => (
        <View
          key={index}
          className={`h-1.5 w-10 rounded-full ${index < step ? "bg-primary" : "bg-border"}`}
        />
      ))}
      <Text variant="captionStrong" color="muted" className="ml-1.5">
        Step {step} of {STEP_COUNT}
      </Text>
    </View>
  );
}

/** The layout of the sign-in, sign-up and password reset screens. */
export function AuthForm({ title, subtitle, step, action, error, children }: AuthFormProps) {
  return (
    <Screen contentClassName="gap-4 px-4 pb-2 pt-5" action={action} error={error}>
      <View className="mb-1 gap-1">
        {step !== undefined && <StepIndicator step={step} />}
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="muted">{subtitle}</Text>
      </View>
      {children}
    </Screen>
  );
}
