import { findSavedSearch } from "@domain/alerts/saved";
import { formatDistance } from "@domain/common/geo";
import { getHomePoint } from "@domain/members/account";
import { sortNearestFirst } from "@domain/search/nearestFirst";
import type { Tool } from "@domain/tools/tool";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useSavedSearches } from "@/hooks/discovery/useSaved";
import { useCommand } from "@/hooks/useCommand";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { usePreferences } from "@/hooks/usePreferences";
import { showErrorToast } from "@/utils/toast";

/** Offers to save the search for `text` when none of its results, `tools`, is a neighbor's. */
export function SaveSearchBanner({ text, tools }: { text: string; tools: Tool[] }) {
  const { member, account } = useCurrentMember();
  const { radiusKm, distanceUnit } = usePreferences().preferences;
  const savedSearch = findSavedSearch(useSavedSearches().data ?? [], text);
  const addSavedSearch = useCommand("addSavedSearch", { onError: showErrorToast });
  const nearbyTools = sortNearestFirst(tools, getHomePoint(account), radiusKm);
  if (nearbyTools.some(({ ownerId }) => ownerId !== member.id)) return null;

  const area = `within ${formatDistance(radiusKm, distanceUnit)} of your home`;
  if (savedSearch?.radiusKm === radiusKm) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title="Search saved"
        message={`We'll tell you when a neighbor lists one ${area}.`}
      />
    );
  }
  return (
    <Banner icon="notifications" message={`Want one ${area}?`}>
      <Button
        label="Tell me when one is listed"
        variant="outline"
        size="small"
        isLoading={addSavedSearch.isPending}
        onPress={() => addSavedSearch.mutate({ text, radiusKm })}
      />
    </Banner>
  );
}
