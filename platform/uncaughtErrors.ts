import type { UncaughtErrors } from "@/types/adapters";

/** React Native's handler ends the process on a fatal error, so it waits while a report is sent. */
const FATAL_ERROR_DELAY_MS = 2000;

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled?: (id: number, reason: unknown) => void;
  }): void;
};

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      setTimeout(() => defaultHandler(error, isFatal), isFatal ? FATAL_ERROR_DELAY_MS : 0);
      listener(error, isFatal);
    });
    // Hermes has no `unhandledrejection` event, and release builds track no rejections by default.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => listener(reason, false),
    });

    return () => {
      ErrorUtils.setGlobalHandler(defaultHandler);
      HermesInternal.enablePromiseRejectionTracker({ allRejections: true });
    };
  },
};
