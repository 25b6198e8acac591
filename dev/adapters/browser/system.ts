import type { SystemSettings, UncaughtErrors } from "@/types/adapters";
import { showToast } from "@/utils/toast";

export const systemSettings: SystemSettings = {
  open() {
    showToast("Change this site's permissions from the address bar.", { tone: "info" });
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
