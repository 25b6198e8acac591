import { withTimeout } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { NetworkError } from "@/utils/networkError";

const OFFLINE_PROBE_INTERVAL_MS = 5000;
const STALL_TIMEOUT_MS = 5000;
const PROBE_TIMEOUT_MS = 10_000;

interface ConnectivityOptions {
  /** Resolves if the server answers. */
  probeServer: () => Promise<unknown>;
  /** Runs after a successful probe, before the state turns back to online. */
  onReconnect: () => Promise<void>;
}

/** Whether the server is reachable. Other signals only prompt a probe, whose result decides. */
export class Connectivity {
  readonly store = createStore(() => ({ isOnline: true }));
  private pendingCheck: Promise<boolean> | undefined;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly options: ConnectivityOptions) {}

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  /** Probes the server and resolves to the new state. Concurrent calls share one probe. */
  check(): Promise<boolean> {
    this.pendingCheck ??= this.runProbe();
    return this.pendingCheck;
  }

  /** Probes the server after `STALL_TIMEOUT_MS`, unless the returned function is called first. */
  startStallTimer(): () => void {
    const stallTimer = setTimeout(() => void this.check(), STALL_TIMEOUT_MS);
    return () => clearTimeout(stallTimer);
  }

  /** Settles like `request`, or rejects with a `NetworkError` once the state turns to offline. */
  awaitResponse<T>(request: Promise<T>): Promise<T> {
    const cancelStallTimer = this.startStallTimer();
    let unsubscribe: () => void;
    return new Promise<T>((resolve, reject) => {
      unsubscribe = this.store.subscribe(({ isOnline }) => {
        if (!isOnline) reject(new NetworkError());
      });
      request.then(resolve, reject);
    }).finally(() => {
      cancelStallTimer();
      unsubscribe();
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.probeTimer);
  }

  private async connect(): Promise<void> {
    await this.options.probeServer();
    if (!this.isOnline && !this.isStopped) await this.options.onReconnect();
  }

  /** The SDK's own timeout starts only once it has an ID token, whose refresh can stall too. */
  private async runProbe(): Promise<boolean> {
    clearTimeout(this.probeTimer);
    const isOnline = await withTimeout(() => this.connect(), PROBE_TIMEOUT_MS).then(
      () => true,
      () => false,
    );
    if (this.isStopped) return isOnline;
    if (!isOnline) this.probeTimer = setTimeout(() => void this.check(), OFFLINE_PROBE_INTERVAL_MS);

    this.pendingCheck = undefined;
    if (isOnline !== this.isOnline) this.store.setState({ isOnline });
    return isOnline;
  }
}
