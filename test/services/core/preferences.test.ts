import { noop } from "es-toolkit";

import { createPreferencesQuery } from "@/services/core/currentMember";
import { savePreferences } from "@/services/core/preferences";
import { getPreferencesPath } from "@domain/common/paths";

import { getEmulatorServer } from "../../support/emulatorServer";
import { createAuthUser } from "../../support/members";
import { createPhone, waitUntil } from "../../support/phone";

const server = getEmulatorServer();

let member, phone;

function hasUnsentChanges() {
  return phone.values.has(`overfence/v1/${member.uid}/unsentPreferences`);
}

beforeEach(async () => {
  member = await createAuthUser(server);
  await server.db.doc(`users/${member.uid}`).set({ status: "active" });
  await server.db.doc(getPreferencesPath(member.uid)).set({ distanceUnit: "mi" });
  phone = await createPhone(member);
  await phone.setOffline(true);
  savePreferences(phone.services.firebase.db, phone.session, { radiusKm: 25 }).catch(noop);
  await waitUntil(() => phone.values.size === 2);
  await phone.restart();
});
afterEach(() => phone.close());

test("a radius chosen offline still applies after a restart", () => {
  const { data } = phone.session.liveQueries.getState(createPreferencesQuery(member.uid));
  expect(data.radiusKm).toBe(25);
});

test("a radius chosen offline is sent after a restart, and changes no other field", async () => {
  await phone.setOffline(false);
  await waitUntil(() => !hasUnsentChanges());

  const snapshot = await server.db.doc(getPreferencesPath(member.uid)).get();
  expect(snapshot.data()).toEqual({ distanceUnit: "mi", radiusKm: 25 });
});
