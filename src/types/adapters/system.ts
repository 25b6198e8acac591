import type { Unsubscribe } from "./common";

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  open: () => Promise<void>;
}

export interface NetworkMonitor {
  /** Reports changes only. Treat `isConnected` as a hint to retry, and a failed call as the truth. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface CrashReport {
  message: string;
  stack?: string;
  isFatal: boolean;
}

export interface CrashReporter {
  /** Sends `report` in the background. Never throws. */
  report: (report: CrashReport) => void;
}

export interface UncaughtErrors {
  /** Reports uncaught exceptions and unhandled promise rejections. */
  subscribe: (listener: (error: unknown, isFatal: boolean) => void) => Unsubscribe;
}
