import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto. The `ics` package needs this function to create a calendar event.
globalThis.crypto ??= { getRandomValues } as Crypto;
