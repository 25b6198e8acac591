import { once } from "node:events";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

import { createSmtpMailSender } from "@functions/adapters/smtpMailSender";

const SMTP_PASSWORD = "p@ss/word";
const MAIL = { to: "ana@example.com", subject: "Your code", text: "Your code is <b>123456</b>." };

let deliveries;

const smtpServer = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === SMTP_PASSWORD ? null : new Error("Bad login"), { user: username });
  },
  onRcptTo({ address }, _session, callback) {
    callback(address === MAIL.to ? null : new Error("No such mailbox"));
  },
  async onData(stream, { envelope }, callback) {
    deliveries.push({ envelope, message: await text(stream) });
    callback();
  },
});

beforeAll(() => once(smtpServer.listen(0, "127.0.0.1"), "listening"));
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));
beforeEach(() => {
  deliveries = [];
});

function sendMail(mail, password = SMTP_PASSWORD) {
  const { port } = smtpServer.server.address();
  const url = `smtp://overfence:${encodeURIComponent(password)}@127.0.0.1:${port}`;
  return createSmtpMailSender({ url, from: "Overfence <hello@example.com>" }).send(mail);
}

it("delivers from the configured sender to the recipient", async () => {
  await sendMail(MAIL);
  expect(deliveries).toMatchObject([
    { envelope: { mailFrom: { address: "hello@example.com" }, rcptTo: [{ address: MAIL.to }] } },
  ]);
});

it("sends the body as plain text", async () => {
  await sendMail(MAIL);
  expect(deliveries[0].message).toContain("Content-Type: text/plain");
  expect(deliveries[0].message).toContain(MAIL.text);
});

it("rejects when the server refuses the login", async () => {
  await expect(sendMail(MAIL, "wrong")).rejects.toMatchObject({ code: "EAUTH" });
});

it("rejects when the server refuses the recipient", async () => {
  await expect(sendMail({ ...MAIL, to: "ben@example.com" })).rejects.toThrow("No such mailbox");
});
