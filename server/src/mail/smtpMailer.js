import nodemailer from "nodemailer";
import { ApiError } from "../errors.js";

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from: mailFrom, to, subject, text, html });
      } catch (error) {
        throw new ApiError(
          "unavailable",
          "The mail server did not accept the message",
          { cause: error },
        );
      }
    },
  };
}
