import { Injectable, Logger } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { ApiError } from '../../common/api-error';
import { Settings } from '../../config/settings';
import { describeError } from '../../database/errors';
import { isEmailContact } from './contact';

const SEND_TIMEOUT_MS = 10_000;

type Deliver = (text: string, subject?: string) => Promise<unknown>;

@Injectable()
export class CodeSender {
  private readonly logger = new Logger('CodeSender');

  constructor(private readonly settings: Settings) {}

  /** Answers 400 when the contact's channel is not set up. */
  channelTo(contact: string): Deliver {
    const deliver = isEmailContact(contact)
      ? this.byEmail(contact)
      : this.byText(contact);
    if (!deliver) {
      const message = isEmailContact(contact)
        ? "We can't send emails here. Use your phone number."
        : "We can't send texts here. Use your email.";
      throw new ApiError(400, 'channel_unavailable', message, {
        fields: { contact: message },
      });
    }
    return (text, subject) =>
      deliver(text, subject).catch((error: unknown) => {
        this.logger.error(`A code could not be sent: ${describeError(error)}`);
        throw new ApiError(
          503,
          'code_not_sent',
          "We couldn't send your code. Try again in a minute.",
        );
      });
  }

  private byEmail(address: string): Deliver | undefined {
    const { email } = this.settings;
    if (!email) return undefined;
    const transport = createTransport({
      url: email.smtpUrl,
      connectionTimeout: SEND_TIMEOUT_MS,
      greetingTimeout: SEND_TIMEOUT_MS,
      socketTimeout: SEND_TIMEOUT_MS,
    });
    return (text, subject = 'Your code') =>
      transport.sendMail({
        from: email.from,
        to: { name: '', address },
        subject,
        text,
      });
  }

  private byText(to: string): Deliver | undefined {
    const { texts } = this.settings;
    if (!texts) return undefined;
    return async (text) => {
      const reply = await fetch(texts.url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(texts.token && { authorization: `Bearer ${texts.token}` }),
        },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      await reply.body?.cancel();
      if (!reply.ok)
        throw Object.assign(new Error('The text endpoint refused'), {
          code: reply.status,
        });
    };
  }
}
