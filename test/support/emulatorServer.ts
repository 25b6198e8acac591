import { randomUUID } from "node:crypto";

import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";

import { createServer } from "@functions/core/server";

import { createDevServerAdapters } from "../../dev/functions/adapters";
import { getFunctionsUrl, PROJECT_ID, TEST_ADDRESS } from "../../dev/runtime/environment";

const idTokens = new Map();

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (!response.ok) throw Object.assign(new Error(reply.error.message), reply.error);
  return reply;
}

async function getIdToken({ uid, email, password }) {
  if (!idTokens.has(uid)) {
    const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
    const url = `${origin}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
    const { idToken } = await postJson(url, { email, password, returnSecureToken: true });
    idTokens.set(uid, idToken);
  }
  return idTokens.get(uid);
}

async function callFunction(member, name, data) {
  const headers = member ? { Authorization: `Bearer ${await getIdToken(member)}` } : {};
  const { result } = await postJson(`${getFunctionsUrl(TEST_ADDRESS)}/${name}`, { data }, headers);
  return result;
}

/** Like `createTestServer`, but over HTTP to the Functions emulator: triggers fire, in real time. */
export const getEmulatorServer = once(() => ({
  ...createServer(initializeApp({ projectId: PROJECT_ID }, PROJECT_ID), createDevServerAdapters),
  getIdToken,
  callFunction,
  runCommand: (member, command, input = {}, { id = randomUUID() } = {}) =>
    callFunction(member, "api", { command, id, input }),
}));
