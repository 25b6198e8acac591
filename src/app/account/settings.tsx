import Constants from "expo-constants";
import { View } from "react-native";

import { RowGroup } from "@/components/account/RowGroup";
import { Button } from "@/components/ui/Button";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { usePreferences } from "@/hooks/usePreferences";

import type { ScreenProps } from "../navigation/stack";
import { NotificationSettings } from "./NotificationSettings";
import { SignOutButton } from "./SignOutButton";
import { SupportRow } from "./SupportRow";

const DISTANCE_UNIT_OPTIONS = [
  { value: "km", label: "Kilometers" },
  { value: "mi", label: "Miles" },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { member, account } = useCurrentMember();
  const { preferences, updatePreferences } = usePreferences();

  return (
    <Screen contentClassName="gap-6 p-4">
      <Section title="Your profile">
        <RowGroup>
          <ListRow
            title="Name"
            subtitle={member.displayName}
            leading={<IconCircle icon="person-outline" />}
            onPress={() => navigation.navigate("EditName")}
          />
          <ListRow
            title="Home address and pin"
            subtitle={account.homeAddress}
            leading={<IconCircle icon="home-outline" />}
            onPress={() => navigation.navigate("EditHome")}
          />
        </RowGroup>
      </Section>

      <Section title="Distances">
        <SegmentedControl
          options={DISTANCE_UNIT_OPTIONS}
          value={preferences.distanceUnit}
          onChange={(distanceUnit) => updatePreferences({ distanceUnit })}
        />
      </Section>

      <NotificationSettings />

      <Section title="Safety and help">
        <RowGroup>
          <ListRow
            title="Blocked members"
            leading={<IconCircle icon="ban-outline" />}
            onPress={() => navigation.navigate("BlockedMembers")}
          />
          <ListRow
            title="Terms of Use"
            leading={<IconCircle icon="document-text-outline" />}
            onPress={() => navigation.navigate("Terms")}
          />
          <ListRow
            title="Privacy Policy"
            leading={<IconCircle icon="lock-closed-outline" />}
            onPress={() => navigation.navigate("Privacy")}
          />
          <SupportRow />
        </RowGroup>
      </Section>

      <View className="gap-2">
        <Text variant="small" color="muted" className="text-center">
          Signed in as {account.email}
        </Text>
        <SignOutButton />
        <Button
          label="Delete account"
          variant="dangerText"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
        <Text variant="caption" color="muted" className="text-center">
          Overfence {Constants.expoConfig?.version}
          {"\n"}Zip codes: GeoNames (CC BY 4.0), US Census
        </Text>
      </View>
    </Screen>
  );
}
