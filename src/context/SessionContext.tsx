import { useQueryClient } from "@tanstack/react-query";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";

import { openSession, subscribeToUid, type Session } from "@/services/core/session";

import { useServices } from "./ServicesContext";

/** Null when signed out, and undefined while that is unknown or the session is opening. */
export const SessionContext = createContext<Session | null | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [uid, setUid] = useState<string | null>();
  const [session, setSession] = useState<Session>();

  useEffect(() => subscribeToUid(services, setUid), [services]);

  useEffect(() => {
    if (!uid) return;
    let isCurrent = true;
    const pendingSession = openSession(services, queryClient, uid);
    void pendingSession.then((openedSession) => isCurrent && setSession(openedSession));
    return () => {
      isCurrent = false;
      setSession(undefined);
      void pendingSession.then((openedSession) => openedSession.close());
    };
  }, [services, queryClient, uid]);

  const currentSession = session?.uid === uid ? session : undefined;
  return <SessionContext value={uid === null ? null : currentSession}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a signed-in user.");
  return session;
}
