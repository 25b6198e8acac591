export const PROJECT_ID = "demo-overfence";
export const LOOPBACK_HOST = "127.0.0.1";

const BASE_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4510,
  eventarc: 9298,
  tasks: 9497,
};

export type Ports = typeof BASE_PORTS;

export interface EmulatorAddress {
  host: string;
  ports: Ports;
}

function getPorts(offset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as Ports;
}

export const DEV_PORTS = getPorts(Number(process.env.DEV_PORT_OFFSET ?? 0));

/** Tests and benchmarks use their own ports, so they can run beside `npm run dev`. */
export const TEST_PORTS = getPorts(Number(process.env.TEST_PORT_OFFSET ?? 10_000));
export const TEST_ADDRESS: EmulatorAddress = { host: LOOPBACK_HOST, ports: TEST_PORTS };

/** The address of the emulators that belong to the app server at `appUrl`. */
export function getEmulatorAddress(appUrl: string): EmulatorAddress {
  const { hostname, port } = new URL(appUrl);
  return { host: hostname, ports: getPorts(Number(port) - BASE_PORTS.app) };
}

export function getAppUrl({ host, ports }: EmulatorAddress): string {
  return `http://${host}:${ports.app}`;
}

export function getFunctionsUrl({ host, ports }: EmulatorAddress): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
}

/** Disables the telemetry, update checks and metadata lookups of every tool. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  ORT_DISABLE_TELEMETRY: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  NO_UPDATE_NOTIFIER: "1",
  // The Firebase CLI asks npm for the latest version of firebase-functions.
  npm_config_offline: "true",
};

/** The variables that point firebase-admin at the emulators on `ports`. */
export function getAdminEnvironment(ports: Ports, host = LOOPBACK_HOST): Record<string, string> {
  return {
    ...OFFLINE_ENVIRONMENT,
    GCLOUD_PROJECT: PROJECT_ID,
    FUNCTIONS_URL: getFunctionsUrl({ host, ports }),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}
