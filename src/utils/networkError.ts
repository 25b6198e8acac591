/** A request got no response: the device is offline or the connection stalled. Safe to retry. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";

  constructor(message = "No connection. Check your signal and try again.", options?: ErrorOptions) {
    super(message, options);
  }
}
