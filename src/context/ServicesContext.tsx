import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";

import type { Services } from "@/services/core/services";

const ServicesContext = createContext<Services | null>(null);

/** `Connectivity` and the outbox decide when to retry, so React Query never pauses or repeats. */
const REQUEST_DEFAULTS = { networkMode: "always", retry: false } as const;

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: REQUEST_DEFAULTS, mutations: REQUEST_DEFAULTS },
      }),
  );

  useEffect(() => services.adapters.uncaughtErrors.subscribe(services.reportError), [services]);

  useEffect(() => {
    const { adapters, connectivity } = services;
    // The first probe also starts the `api` function before the member's first command.
    void connectivity.check();
    const unsubscribeFromNetwork = adapters.network.subscribe(() => void connectivity.check());
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void connectivity.check();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesProvider ancestor.");
  return services;
}
