import { confirmReset } from "@functions/passwordReset/confirmReset";
import { requestResetCode } from "@functions/passwordReset/requestResetCode";
import { getResetRecordPath } from "@functions/passwordReset/resetRecord";

import { createMember, generateCredentials } from "../../support/members";
import { createTestServer } from "../../support/server";

const NEW_PASSWORD = "a new password";
const INVALID_CODE_MESSAGE = "That code is wrong or no longer works";

const sendMail = jest.fn();
const server = createTestServer({ adapters: { mailSender: { send: sendMail } } });
let member;

beforeEach(async () => {
  sendMail.mockReset();
  member = await createMember(server);
});
afterAll(() => server.close());

const getLastCode = () => sendMail.mock.lastCall[0].text.match(/\d{6}/)[0];
const getWrongCode = () => (getLastCode() === "000000" ? "000001" : "000000");

async function requestCode(email = member.email) {
  const reply = await requestResetCode(server, null, { email });
  await server.runJobs();
  return reply;
}

function submitCode(code, overrides = {}) {
  const input = { email: member.email, code, newPassword: NEW_PASSWORD, ...overrides };
  return confirmReset(server, null, input);
}

async function submitWrongCodes(count) {
  for (let index = 0; index < count; index++) {
    await expect(submitCode(getWrongCode())).rejects.toThrow(INVALID_CODE_MESSAGE);
  }
}

/** The Auth emulator stores a password in clear text, at the end of its `passwordHash`. */
async function readPassword() {
  const { passwordHash } = await server.auth.getUser(member.uid);
  return passwordHash.split("password=")[1];
}

describe("requestResetCode", () => {
  it("mails the code to the normalized email", async () => {
    await requestCode(` ${member.email.toUpperCase()} `);
    expect(sendMail.mock.calls).toMatchObject([[{ to: member.email }]]);
  });

  it("stores neither the code nor the email", async () => {
    await requestCode();
    const record = await server.readDocument(getResetRecordPath(member.email));
    expect(record.codeHash).toHaveLength(32);
    expect(JSON.stringify(record)).not.toMatch(new RegExp(`"${getLastCode()}"|${member.email}`));
  });

  it("keeps the first code when asked again within 60 seconds", async () => {
    await requestCode();
    server.advanceTime({ seconds: 59 });
    await requestCode();
    expect(sendMail).toHaveBeenCalledTimes(1);
    await expect(submitCode(getLastCode())).resolves.toEqual({});
  });

  it("invalidates the previous code on a resend", async () => {
    await requestCode();
    const firstCode = getLastCode();
    server.advanceTime({ seconds: 60 });
    await requestCode();
    await expect(submitCode(firstCode)).rejects.toThrow(INVALID_CODE_MESSAGE);
  });

  it("mails a valid code when the job is retried after an SMTP failure", async () => {
    sendMail.mockRejectedValueOnce(new Error("ECONNREFUSED"));
    await requestResetCode(server, null, { email: member.email });
    await expect(server.runJobs()).rejects.toThrow("ECONNREFUSED");
    await server.runJobs();
    await expect(submitCode(getLastCode())).resolves.toEqual({});
  });

  it.each([
    ["registered", () => member.email],
    ["unregistered", () => generateCredentials().email],
  ])("rejects the sixth request in a day for a %s email", async (_, getEmail) => {
    const email = getEmail();
    for (let index = 0; index < 5; index++) {
      await requestCode(email);
      server.advanceTime({ minutes: 1 });
    }
    await expect(requestCode(email)).rejects.toThrow("limit of 5 reset codes");
  });
});

describe("confirmReset", () => {
  beforeEach(() => requestCode());

  it("sets the new password", async () => {
    await submitCode(getLastCode());
    expect(await readPassword()).toBe(NEW_PASSWORD);
  });

  it("keeps the password after a wrong code", async () => {
    await submitWrongCodes(1);
    expect(await readPassword()).toBe(member.password);
  });

  it("revokes the member's refresh tokens", async () => {
    const revokeRefreshTokens = jest.spyOn(server.auth, "revokeRefreshTokens");
    await submitCode(getLastCode());
    expect(revokeRefreshTokens).toHaveBeenCalledWith(member.uid);
  });

  it("invalidates the ID tokens that were already issued", async () => {
    await submitCode(getLastCode());
    const { signInsValidFrom } = await server.readDocument(`users/${member.uid}`);
    expect(signInsValidFrom.toDate()).toEqual(server.getNow());
  });

  it("deletes the member's push tokens", async () => {
    await server.runCommand(member, "registerPushToken", { platform: "ios", token: "ab12" });
    await submitCode(getLastCode());
    expect(await server.readCollection("pushTokens")).toEqual([]);
  });

  it("accepts a code typed with spaces", async () => {
    await expect(submitCode([...getLastCode()].join(" "))).resolves.toEqual({});
  });

  it("rejects a second use", async () => {
    await submitCode(getLastCode());
    await expect(submitCode(getLastCode())).rejects.toThrow(INVALID_CODE_MESSAGE);
  });

  it("accepts the same code after Auth failed to set the password", async () => {
    jest.spyOn(server.auth, "updateUser").mockRejectedValueOnce(new Error("UNAVAILABLE"));
    await expect(submitCode(getLastCode())).rejects.toThrow("UNAVAILABLE");
    await submitCode(getLastCode());
    expect(await readPassword()).toBe(NEW_PASSWORD);
  });

  it("accepts a code just under 15 minutes old", async () => {
    server.advanceTime({ minutes: 14, seconds: 59 });
    await expect(submitCode(getLastCode())).resolves.toEqual({});
  });

  it("rejects a code that is 15 minutes old", async () => {
    server.advanceTime({ minutes: 15 });
    await expect(submitCode(getLastCode())).rejects.toThrow(INVALID_CODE_MESSAGE);
  });

  it("accepts the code on the fifth attempt", async () => {
    await submitWrongCodes(4);
    await expect(submitCode(getLastCode())).resolves.toEqual({});
  });

  it("rejects the code on the sixth attempt", async () => {
    await submitWrongCodes(5);
    await expect(submitCode(getLastCode())).rejects.toThrow(INVALID_CODE_MESSAGE);
  });

  it("checks only five of eight concurrent attempts", async () => {
    await Promise.all(Array.from({ length: 8 }, () => submitWrongCodes(1)));
    const record = await server.readDocument(getResetRecordPath(member.email));
    expect(record.attemptCount).toBe(5);
  });

  it("keeps the code valid after a password that is too short", async () => {
    await expect(submitCode(getLastCode(), { newPassword: "short" })).rejects.toMatchObject({
      field: "newPassword",
    });
    await expect(submitCode(getLastCode())).resolves.toEqual({});
  });
});

describe("an unregistered email", () => {
  it("gets the same reply and no mail", async () => {
    const reply = await requestCode(generateCredentials().email);
    expect(sendMail).not.toHaveBeenCalled();
    expect(reply).toEqual(await requestCode());
  });

  it("gets the same error as a wrong code", async () => {
    const { email } = generateCredentials();
    await requestCode(email);
    await requestCode();
    const expectedError = await submitCode(getWrongCode()).catch((error) => error);
    await expect(submitCode(getLastCode(), { email })).rejects.toMatchObject({
      code: expectedError.code,
      message: expectedError.message,
    });
  });
});
