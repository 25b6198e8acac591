import { LOOPBACK_HOST } from "./environment";

/** Calls the REST API of the emulator on `port`, and returns the response's body. */
export async function callEmulator(port: number, method: string, urlPath: string): Promise<string> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/${urlPath}`, { method });
  if (!response.ok) throw new Error(`${method} ${response.url} returned ${response.status}.`);
  return response.text();
}
