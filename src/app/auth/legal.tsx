import { View } from "react-native";

import { formatLocalDate } from "@domain/common/dates";

import { RowGroup } from "@/components/account/RowGroup";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { PRIVACY_POLICY } from "@/constants/legal/privacyPolicy";
import { TERMS } from "@/constants/legal/terms";

import { SupportRow } from "../account/SupportRow";
import type { ScreenProps } from "../navigation/stack";

export function LegalScreen({ route }: ScreenProps<"Terms" | "Privacy">) {
  const { effectiveDate, summary, sections } = route.name === "Terms" ? TERMS : PRIVACY_POLICY;

  return (
    <Screen>
      <Banner tone="success" icon="shield-checkmark" title="In short" message={summary} />
      <Text variant="caption" color="muted">
        Effective {formatLocalDate(effectiveDate, "MMMM d, yyyy")}
      </Text>
      {sections.map(({ heading, body }) => (
        <View key={heading} className="gap-1">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text selectable color="muted">
            {body}
          </Text>
        </View>
      ))}
      <RowGroup>
        <SupportRow />
      </RowGroup>
    </Screen>
  );
}
