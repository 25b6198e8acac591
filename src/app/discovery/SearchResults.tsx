import { View } from "react-native";

import { formatCount } from "@domain/common/text";
import { suggestSpelling } from "@domain/search/spelling";

import { ORIGIN_LABELS } from "@/components/discovery/originLabels";
import { SearchResultRow } from "@/components/discovery/SearchResultRow";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { Text } from "@/components/ui/Text";
import { useOrigin } from "@/hooks/discovery/useOrigin";
import { useToolSearch } from "@/hooks/discovery/useToolSearch";
import { useAdapters } from "@/hooks/useAdapters";
import { usePreferences } from "@/hooks/usePreferences";

import { useAppNavigation } from "../navigation/stack";
import { SaveSearchBanner } from "./SaveSearchBanner";

interface SearchResultsProps {
  text: string;
  zip: string | undefined;
  /** Called when the member settles on a text, by opening a result or taking a suggestion. */
  onSearch: (text: string) => void;
  onClearZip: () => void;
}

export function SearchResults({ text, zip, onSearch, onClearZip }: SearchResultsProps) {
  const navigation = useAppNavigation();
  const { MapView } = useAdapters();
  const { distanceUnit } = usePreferences().preferences;
  const { origin } = useOrigin();
  const query = useToolSearch({ text, zip, center: origin.point });
  const { data: tools, isSynced, hasMore } = query;
  const spelling = tools?.length === 0 ? suggestSpelling(text) : null;

  function openTool(toolId: string) {
    onSearch(text);
    navigation.navigate("ToolDetail", { toolId });
  }

  const header = tools && (
    <View className="-mt-3 gap-3 pb-3">
      {!isSynced && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="You're offline, so this searches only the tools saved on your phone."
        />
      )}
      {spelling !== null && (
        <Button
          label={`Did you mean “${spelling}”?`}
          variant="secondary"
          size="small"
          onPress={() => onSearch(spelling)}
        />
      )}
      {isSynced && !zip && spelling === null && <SaveSearchBanner text={text} tools={tools} />}
      {tools.length > 0 && (
        <Text role="status" variant="small" color="muted">
          {hasMore
            ? `Nearest ${tools.length} matches`
            : formatCount(tools.length, "match", "matches")}
          {zip && ` in ${zip}`}, by distance from {ORIGIN_LABELS[origin.kind]}
        </Text>
      )}
    </View>
  );

  const emptyState = (
    <EmptyState
      illustration="search"
      title={`No matches for “${text}”${zip ? ` in ${zip}` : ""}`}
      message={
        isSynced
          ? "Try another name for it, or ask around. A neighbor may have one that isn't listed."
          : "The full search runs as soon as you reconnect."
      }
    >
      {zip !== undefined && <Button label="Search all zip codes" onPress={onClearZip} />}
      {isSynced && (
        <Button
          label="Send a Neighbor SOS"
          icon="megaphone-outline"
          variant="outline"
          onPress={() => navigation.navigate("Sos", { title: `Looking to borrow: ${text}` })}
        />
      )}
    </EmptyState>
  );

  return (
    <QueryList
      query={query}
      emptyState={emptyState}
      ListHeaderComponent={header}
      keyExtractor={(tool) => tool.id}
      renderItem={({ item: tool }) => (
        <SearchResultRow
          MapView={MapView}
          tool={tool}
          distanceUnit={distanceUnit}
          onPress={() => openTool(tool.id)}
        />
      )}
    />
  );
}
