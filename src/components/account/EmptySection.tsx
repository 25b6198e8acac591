import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Illustration, type IllustrationName } from "../art/Illustration";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

interface EmptySectionProps extends PropsWithChildren {
  illustration: IllustrationName;
  message: string;
}

/** A compact `EmptyState` for one section of a longer screen. */
export function EmptySection({ illustration, message, children }: EmptySectionProps) {
  return (
    <Card className="flex-row items-center">
      <Illustration name={illustration} width={96} />
      <View className="flex-1 gap-2">
        <Text variant="small" color="muted">
          {message}
        </Text>
        {children}
      </View>
    </Card>
  );
}
