import { View } from "react-native";

import { CATEGORY_LABELS, CONDITION_LABELS } from "@domain/tools/labels";
import type { Tool } from "@domain/tools/tool";

import { Pill } from "../ui/Pill";
import { Section } from "../ui/Section";
import { StatRow } from "../ui/StatRow";
import { Text } from "../ui/Text";

export function ToolFacts({ tool, distanceLabel }: { tool: Tool; distanceLabel: string }) {
  return (
    <>
      <StatRow
        stats={[
          { value: CATEGORY_LABELS[tool.category], label: "Category" },
          { value: CONDITION_LABELS[tool.condition], label: "Condition" },
          { value: distanceLabel, label: "Distance" },
        ]}
      />
      {tool.description !== "" && (
        <Section title="About this tool">
          <Text selectable>{tool.description}</Text>
        </Section>
      )}
      {tool.parts.length > 0 && (
        <Section title="Comes with">
          <View className="flex-row flex-wrap gap-2">
            {tool.parts.map((part) => (
              <Pill key={part} label={part} tone="success" icon="checkmark" />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
