import { View } from "react-native";

import { Celebration } from "../art/Celebration";
import { Text } from "../ui/Text";

export function BorrowingUnlockedCard() {
  return (
    <View className="flex-row items-center gap-1 rounded-2xl bg-primary-soft py-1 pl-1 pr-3">
      <Celebration name="toolListed" size={104} />
      <View accessible className="flex-1 gap-0.5 py-2">
        <Text variant="bodyStrong">Borrowing unlocked</Text>
        <Text variant="small">Thanks for sharing. You can now ask to borrow any tool.</Text>
      </View>
    </View>
  );
}
