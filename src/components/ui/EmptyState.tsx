import type { PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";

import { Illustration, type IllustrationName } from "../art/Illustration";
import { Text } from "./Text";

/** On a shorter screen the drawing shrinks, to keep the text and the next step in view. */
const FULL_SIZE_MIN_HEIGHT = 700;

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. `children` are the buttons for the next step. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < FULL_SIZE_MIN_HEIGHT;
  return (
    <View className={`items-center gap-2 px-4 ${isCompact ? "py-2" : "py-8"}`}>
      <Illustration name={illustration} width={isCompact ? 112 : 200} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="small" color="muted" className="max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-2 w-full max-w-80 gap-2">{children}</View>
    </View>
  );
}
