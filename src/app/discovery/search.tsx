import { useState } from "react";
import { Keyboard, View } from "react-native";
import { useDebounce } from "use-debounce";

import { normalizeSingleLineText } from "@domain/common/text";
import { LIMITS } from "@domain/limits";
import { isSearchable } from "@domain/search/query";

import { SearchField } from "@/components/discovery/SearchBar";
import { SearchSuggestions } from "@/components/discovery/SearchSuggestions";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useRecentSearches } from "@/hooks/discovery/useRecentSearches";

import { SearchResults } from "./SearchResults";

const DEBOUNCE_MS = 300;
const ZIP_LENGTH = 5;

export function SearchScreen() {
  const [typedText, setTypedText] = useState("");
  /** Undefined while the filter is hidden. */
  const [zipText, setZipText] = useState<string>();
  const { recentSearches, addRecentSearch, clearRecentSearches } = useRecentSearches();
  const text = normalizeSingleLineText(typedText);
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const zip = zipText?.length === ZIP_LENGTH ? zipText : undefined;
  const isFilterShown = zipText !== undefined;

  function submitSearch(newText: string) {
    Keyboard.dismiss();
    setTypedText(newText);
    if (isSearchable(newText)) addRecentSearch(newText);
  }

  // A submitted or tapped search is complete, so it skips the debounce.
  const searchText = text === recentSearches[0] ? text : debouncedText;
  const isSearching = isSearchable(text) && isSearchable(searchText);

  return (
    <View className="flex-1 bg-background">
      <View className="gap-3 px-4 pb-2 pt-3">
        <View className="flex-row items-center gap-2">
          <SearchField
            value={typedText}
            onChange={setTypedText}
            onSubmit={() => submitSearch(text)}
          />
          <IconButton
            icon="options-outline"
            label={isFilterShown ? "Remove zip code filter" : "Filter by zip code"}
            color={isFilterShown ? "on-primary" : "foreground"}
            onPress={() => setZipText(isFilterShown ? undefined : "")}
            className={`size-12 border ${isFilterShown ? "border-primary-strong bg-primary" : "border-border"}`}
          />
        </View>
        {!isSearching && (
          <Text variant="caption" color="muted">
            Type at least {LIMITS.searchTextMinLength} characters of a tool&apos;s name.
          </Text>
        )}
        {isFilterShown && (
          <TextField
            label="Zip code"
            hint={zip ? undefined : `Enter all ${ZIP_LENGTH} digits to search only that zip code.`}
            value={zipText}
            onChangeText={(value) => setZipText(value.replace(/\D/g, "").slice(0, ZIP_LENGTH))}
            inputMode="numeric"
            returnKeyType="done"
            autoComplete="postal-code"
            autoFocus
          />
        )}
      </View>
      {isSearching ? (
        <SearchResults
          text={searchText}
          zip={zip}
          onSearch={submitSearch}
          onClearZip={() => setZipText(undefined)}
        />
      ) : (
        <SearchSuggestions
          recentSearches={recentSearches}
          onSelect={submitSearch}
          onClearRecent={clearRecentSearches}
        />
      )}
    </View>
  );
}
