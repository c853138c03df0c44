import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  /** Rejects when the mail was not handed over. */
  abstract send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) {
    // A subject may hold a user's name, which must not start a line of its own.
    return {
      send: async (mail) => console.log(`mail to ${mail.to}: ${mail.subject.replace(/\p{Cc}/gu, ' ')}`),
    };
  }
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}
