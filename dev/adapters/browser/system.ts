import Toast from "react-native-toast-message";

import type { SystemSettings, UncaughtErrors } from "@/types/adapters";

export const systemSettings: SystemSettings = {
  open() {
    Toast.show({ type: "info", text1: "Change this site's permissions from the address bar." });
    return Promise.resolve();
  },
};

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener(
      "error",
      (event) => listener(event.error ?? event.message, false),
      options,
    );
    window.addEventListener(
      "unhandledrejection",
      (event) => listener(event.reason, false),
      options,
    );
    return () => controller.abort();
  },
};
