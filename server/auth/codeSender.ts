import { createTransport } from 'nodemailer';
import { ApiError } from '../http/apiError';
import { CODE_LIFETIME_MINUTES } from './signInCodes';

export type CodeSender = (email: string, code: string) => Promise<void>;

/** Shorter than the app's 30 s request timeout, so that the user sees `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 10_000;

export function createCodeSender(smtpUrl: string, mailFrom: string): CodeSender {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async (email, code) => {
    try {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        subject: `${code} is your Boxturtle code`,
        text: [
          `Your Boxturtle sign-in code is ${code}.`,
          `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join('\n\n'),
      });
    } catch (cause) {
      throw new ApiError(
        'mail_unavailable',
        'We couldn’t send your code. Check the address and try again in a moment.',
        { cause },
      );
    }
  };
}
