import { View } from "react-native";

import { formatDistance } from "@domain/common/geo";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { useSavedRemoval, useSavedSearches, useSavedTools } from "@/hooks/discovery/useSaved";
import { usePreferences } from "@/hooks/usePreferences";

import { useAppNavigation } from "../navigation/stack";
import { SavedToolRow } from "./SavedToolRow";

/** The Garage's saved searches and saved tools, in one list. */
export function SavedSection() {
  const navigation = useAppNavigation();
  const { distanceUnit } = usePreferences().preferences;
  const savedTools = useSavedTools();
  const { data: searches = [] } = useSavedSearches();
  const { removeSearch } = useSavedRemoval();

  const searchRows = searches.map(({ id, text, radiusKm }) => (
    <View key={id} className="mb-3 rounded-2xl border border-border bg-surface py-1 pl-4 pr-1">
      <ListRow
        title={`“${text}”`}
        subtitle={`We'll tell you when one is listed within ${formatDistance(radiusKm, distanceUnit)}.`}
        leading={<IconCircle icon="search" />}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove saved search ${text}`}
            color="muted"
            onPress={() => removeSearch(id)}
          />
        }
      />
    </View>
  ));

  return (
    <QueryList
      query={savedTools}
      ListHeaderComponent={<>{searchRows}</>}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SavedToolRow savedTool={item} />}
      emptyState={
        <EmptyState
          illustration="search"
          title="No saved tools yet"
          message="Tap the bookmark on a tool to keep it here. If it's on loan, we'll tell you when it's back."
        >
          <Button
            label="Find a tool"
            variant="secondary"
            onPress={() => navigation.navigate("Search")}
          />
        </EmptyState>
      }
    />
  );
}
