import { View } from "react-native";

import { getCatalogEntry } from "@domain/tools/catalog";

import { CategoryIcon } from "../art/CategoryIcon";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";

const COMMON_TOOLS = [
  "drill",
  "ladder",
  "pressure_washer",
  "lawn_mower",
  "circular_saw",
  "sander",
  "hedge_trimmer",
  "wheelbarrow",
  "carpet_cleaner",
  "floor_jack",
].map(getCatalogEntry);

interface SearchSuggestionsProps {
  recentSearches: string[];
  onSelect: (text: string) => void;
  onClearRecent: () => void;
}

export function SearchSuggestions({
  recentSearches,
  onSelect,
  onClearRecent,
}: SearchSuggestionsProps) {
  return (
    <Screen contentClassName="gap-4 px-4 pt-2">
      {recentSearches.length > 0 && (
        <Section
          title="Recent searches"
          accessory={
            <Button
              label="Clear"
              accessibilityLabel="Clear recent searches"
              variant="text"
              size="small"
              onPress={onClearRecent}
            />
          }
        >
          <View className="flex-row flex-wrap gap-2">
            {recentSearches.map((text) => (
              <Chip
                key={text}
                label={text}
                renderIcon={() => <Icon name="time-outline" size={18} color="muted" />}
                onPress={() => onSelect(text)}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title="Common tools">
        <View className="flex-row flex-wrap gap-2">
          {COMMON_TOOLS.map(({ name, category }) => (
            <Chip
              key={name}
              label={name}
              renderIcon={(color) => <CategoryIcon category={category} size={20} color={color} />}
              onPress={() => onSelect(name)}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}
