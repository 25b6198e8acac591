import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
