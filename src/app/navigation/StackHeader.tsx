import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";

import { HeaderFrame } from "./HeaderFrame";

/** Supports the options `title`, `headerTitle` (as a function) and `headerRight`. */
export function StackHeader({ navigation, options, back }: NativeStackHeaderProps) {
  const { title = "", headerTitle, headerRight } = options;
  return (
    <HeaderFrame className="border-b border-border px-1.5">
      <View className="min-w-11">
        {back && <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />}
      </View>
      <View className="flex-1 flex-row justify-center px-1">
        {typeof headerTitle === "function" ? (
          headerTitle({ children: title })
        ) : (
          <Text
            role="heading"
            variant="bar"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end">{headerRight?.({})}</View>
    </HeaderFrame>
  );
}
