import { View } from "react-native";

import { Button, type ButtonProps } from "../ui/Button";
import { Text } from "../ui/Text";

/** A question and the text button that answers it, at the bottom of a form. */
export function PromptLink({ prompt, ...buttonProps }: ButtonProps & { prompt: string }) {
  return (
    <View className="mt-auto flex-row flex-wrap items-center justify-center">
      <Text variant="small" color="muted" className="text-center">
        {prompt}
      </Text>
      <Button variant="text" size="small" {...buttonProps} />
    </View>
  );
}
