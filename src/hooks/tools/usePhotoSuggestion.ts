import { skipToken, useQuery } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { suggestFromPhoto } from "@/services/tools/suggestFromPhoto";

/** `suggestion` stays undefined after a timeout or an error, which the member is never shown. */
export function usePhotoSuggestion(photoUrl: string | undefined) {
  const { api } = useServices();
  const { uid } = useSession();
  const { data, isFetching } = useQuery({
    queryKey: [uid, "photoSuggestion", photoUrl],
    queryFn: photoUrl ? () => suggestFromPhoto(api, photoUrl) : skipToken,
    staleTime: "static",
  });
  return { suggestion: data, isLoading: isFetching };
}
