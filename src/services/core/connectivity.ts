import { createStore } from "zustand/vanilla";

const OFFLINE_PROBE_INTERVAL_MS = 5000;

interface ConnectivityOptions {
  /** Resolves if the server answers, and rejects on a failure or timeout. */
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

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.probeTimer);
  }

  private async runProbe(): Promise<boolean> {
    clearTimeout(this.probeTimer);
    const isOnline = await this.options.probeServer().then(
      () => true,
      () => false,
    );
    if (this.isStopped) return isOnline;
    if (isOnline && !this.isOnline) await this.options.onReconnect();
    if (!isOnline) this.probeTimer = setTimeout(() => void this.check(), OFFLINE_PROBE_INTERVAL_MS);

    this.pendingCheck = undefined;
    if (isOnline !== this.isOnline) this.store.setState({ isOnline });
    return isOnline;
  }
}
