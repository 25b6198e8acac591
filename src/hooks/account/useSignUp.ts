import { useIsFocused } from "@react-navigation/native";
import { use, useEffect, useState } from "react";
import { z } from "zod";

import { DomainError } from "@domain/common/errors";
import { memberCommands } from "@domain/members/commands";
import { newCredentialsSchema, type Credentials } from "@domain/members/credentials";
import { getHomePinError } from "@domain/members/home";

import { useServices } from "@/context/ServicesContext";
import { SessionContext } from "@/context/SessionContext";
import { beginSignUp, readProfileDraft } from "@/services/account/signUp";
import { createAccountQuery, createOwnMemberQuery } from "@/services/core/currentMember";
import { showToast } from "@/utils/toast";

import { useCommand } from "../useCommand";
import { useSchemaForm } from "../useSchemaForm";
import { useHomeLocation } from "./useHomeLocation";

const profileFormSchema = memberCommands.createProfile.input.omit({ home: true });

function getInviteOutcome(inviteCode?: string | null, inviterName?: string | null) {
  if (inviterName) return `We told ${inviterName} that you joined.`;
  return inviteCode?.trim() ? "We didn't recognize that invite code, but you're in." : undefined;
}

/** The session of an earlier sign-up: one that was open on mount, or opened on another screen. */
function useInterruptedSession() {
  const session = use(SessionContext);
  const isFocused = useIsFocused();
  const [interruptedSession, setInterruptedSession] = useState(session);
  if (session && !isFocused && !interruptedSession) setInterruptedSession(session);
  return interruptedSession;
}

/**
 * Reads the new profile again. Its listeners open just as it is written, and the Firestore emulator
 * can miss a write that commits while a listener opens.
 */
function useProfileRefresh(isProfileCreated: boolean) {
  const session = use(SessionContext);
  useEffect(() => {
    if (!isProfileCreated || !session) return;
    session.liveQueries.restart(createOwnMemberQuery(session.uid).key);
    session.liveQueries.restart(createAccountQuery(session.uid).key);
  }, [isProfileCreated, session]);
}

/** The state of both sign-up steps, kept together so that going back loses nothing. */
export function useSignUp() {
  const services = useServices();
  const createProfile = useCommand("createProfile");
  useProfileRefresh(createProfile.isSuccess);
  const interruptedSession = useInterruptedSession();
  const [draft] = useState(() => interruptedSession && readProfileDraft(interruptedSession));
  const [step, setStep] = useState<"profile" | "account">("profile");
  const home = useHomeLocation(null, draft?.home ?? null);

  const profileForm = useSchemaForm({
    schema: profileFormSchema,
    defaultValues: {
      displayName: draft?.displayName ?? "",
      homeAddress: draft?.homeAddress ?? "",
      inviteCode: draft?.inviteCode ?? "",
    },
    async onSubmit({ homeAddress }) {
      await home.locateAddress(homeAddress);
      setStep("account");
    },
  });

  async function createAccount(credentials: Credentials | null) {
    const pinError = home.area && home.pin && getHomePinError(home.area, home.pin);
    if (pinError) throw new DomainError("invalid-argument", pinError);

    const profile = { ...profileForm.getValues(), home: home.pin };
    if (credentials) await beginSignUp(services, credentials, profile);
    const { inviterName } = await createProfile.mutateAsync(profile);
    showToast("Welcome to Overfence", { body: getInviteOutcome(profile.inviteCode, inviterName) });
  }

  const credentialsForm = useSchemaForm({
    schema: newCredentialsSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: createAccount,
  });
  const resumeForm = useSchemaForm({
    schema: z.object({}),
    defaultValues: {},
    onSubmit: () => createAccount(null),
  });

  const isResuming = Boolean(interruptedSession);
  return { step, setStep, isResuming, home, profileForm, credentialsForm, resumeForm };
}

export type SignUpState = ReturnType<typeof useSignUp>;
