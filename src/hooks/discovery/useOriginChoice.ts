import { useMutation } from "@tanstack/react-query";

import { showErrorToast } from "@/utils/toast";

import { useAdapters } from "../useAdapters";
import { usePreferences } from "../usePreferences";
import { useOrigin, type Origin } from "./useOrigin";

/** Switches the origin. Choosing the device is the only time that Home asks for permission. */
export function useOriginChoice() {
  const { location } = useAdapters();
  const { updatePreferences } = usePreferences();
  const { origin, refreshPosition } = useOrigin();

  const {
    mutate,
    data: failure,
    isPending,
  } = useMutation({
    async mutationFn(kind: Origin["kind"]) {
      const isDenied = kind === "device" && (await location.requestPermission()) !== "granted";
      updatePreferences({ distanceOrigin: kind });
      if (isDenied) return "denied";
      return kind === "device" && !(await refreshPosition()).data ? "unavailable" : undefined;
    },
    onError: showErrorToast,
  });

  return {
    kind: origin.kind,
    chooseOrigin: mutate,
    isLocating: isPending && origin.kind === "home",
    failure: origin.kind === "home" ? failure : undefined,
  };
}
