import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import { ProfileContent } from "../account/ProfileContent";
import { useAppNavigation } from "../navigation/stack";

export function ProfileScreen() {
  const navigation = useAppNavigation();
  const { member } = useCurrentMember();

  return (
    <ProfileContent member={member}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Settings"
          icon="settings-outline"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate("Settings")}
          className="min-w-[48%] grow"
        />
        <Button
          label="Invite"
          icon="person-add-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("Invite")}
          className="min-w-[48%] grow"
        />
      </View>
    </ProfileContent>
  );
}
