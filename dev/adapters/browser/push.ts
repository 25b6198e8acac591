import { noop } from "es-toolkit";

import type { PermissionStatus, PushClient, PushTap } from "@/types/adapters";

const PERMISSION_KEY = "push:permission";
const TOKEN_KEY = "push:token";
const TAP_EVENT_NAME = "push-tap";
const TAP_QUERY_PARAMETER = "pushTap";

function readPermission(): PermissionStatus {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? "undetermined";
}

/** Reads the tap in the page's URL and removes it, so that a reload does not repeat it. */
function takeLaunchTaps(): PushTap[] {
  const url = new URL(window.location.href);
  const taps = url.searchParams.getAll(TAP_QUERY_PARAMETER);
  url.searchParams.delete(TAP_QUERY_PARAMETER);
  window.history.replaceState(window.history.state, "", url);
  return taps.map((json) => JSON.parse(json) as PushTap);
}

/**
 * Issues a token for the dev push outbox. To simulate a tap, dispatch a `push-tap` CustomEvent on
 * `window` with a `PushTap` as its detail, or open `/?pushTap=JSON` for a cold start.
 */
export function createPushClient(): PushClient {
  const launchTaps = takeLaunchTaps();
  return {
    getPermission: () => Promise.resolve(readPermission()),

    requestPermission() {
      if (readPermission() === "undetermined") localStorage.setItem(PERMISSION_KEY, "granted");
      return Promise.resolve(readPermission());
    },

    getToken() {
      if (readPermission() !== "granted") return Promise.resolve(null);
      const token = localStorage.getItem(TOKEN_KEY) ?? `browser-${crypto.randomUUID()}`;
      localStorage.setItem(TOKEN_KEY, token);
      return Promise.resolve({ platform: "android", token });
    },

    subscribeToTokenChanges: () => noop,

    unregister() {
      localStorage.removeItem(TOKEN_KEY);
      return Promise.resolve();
    },

    subscribeToTaps(listener) {
      for (const tap of launchTaps.splice(0)) listener(tap);
      const handleTap = (event: Event) => listener((event as CustomEvent<PushTap>).detail);
      window.addEventListener(TAP_EVENT_NAME, handleTap);
      return () => window.removeEventListener(TAP_EVENT_NAME, handleTap);
    },
  };
}
