import { useBanners } from "@/hooks/notices/useBanners";
import { usePushRegistration } from "@/hooks/notices/usePushRegistration";
import { usePushTaps } from "@/hooks/notices/usePushTaps";
import { useReopenPhotoForm } from "@/hooks/usePhotoDraft";

/** A component of its own, so that each unread change does not render the tabs again. */
export function SessionEffects() {
  useBanners();
  usePushRegistration();
  usePushTaps();
  useReopenPhotoForm();
  return null;
}
