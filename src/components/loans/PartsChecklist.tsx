import { xor } from "es-toolkit";
import { View } from "react-native";

import { Text } from "../ui/Text";
import { ToggleRow } from "../ui/ToggleRow";

interface PartsChecklistProps {
  parts: string[];
  missingParts: string[];
  onChange: (missingParts: string[]) => void;
}

export function PartsChecklist({ parts, missingParts, onChange }: PartsChecklistProps) {
  if (parts.length === 0) return null;
  return (
    <View>
      <Text variant="label">Parts</Text>
      <Text variant="caption" color="muted">
        Uncheck anything that is missing.
      </Text>
      {parts.map((part) => (
        <ToggleRow
          key={part}
          role="checkbox"
          label={part}
          isChecked={!missingParts.includes(part)}
          onChange={() => onChange(xor(missingParts, [part]))}
        />
      ))}
    </View>
  );
}
