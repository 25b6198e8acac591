import type { MailSender } from "./mailSender";

interface SmtpSettings {
  /** For example `smtps://user:password@mail.example.com`. */
  url: string;
  /** The From header, for example `Overfence <hello@example.com>`. */
  from: string;
}

export function createSmtpMailSender({ url, from }: SmtpSettings): MailSender {
  return {
    async send(mail) {
      const { createTransport } = await import("nodemailer");
      await createTransport(url).sendMail({ ...mail, from });
    },
  };
}
