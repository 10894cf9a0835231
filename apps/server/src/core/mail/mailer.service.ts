import type { CodeReply } from '@caravan/schema';
import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { CONFIG, isLoopback, type Config } from '../config/config';
import { Refusal } from '../errors/refusal';
import { LOGGER } from '../logging/logger';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

// Shorter than the app's own wait, so that it hears why.
const timeouts = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** Over smtp://, nodemailer would send the password in the clear unless it is offered STARTTLS. */
const needsTls = ({ password, hostname }: URL) => password !== '' && !isLoopback(hostname);

@Injectable()
export class Mailer {
  private readonly transport;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly log: Logger,
  ) {
    const url = config.SMTP_URL;
    this.transport =
      url && createTransport({ url, requireTLS: needsTls(new URL(url)), ...timeouts });
  }

  /** Sends plain text, or prints it where no mail server is set. */
  async send(letter: Letter): Promise<CodeReply['delivery']> {
    if (!this.transport) {
      console.log(`\n${letter.text}\n`);
      return 'terminal';
    }
    try {
      await this.transport.sendMail({
        from: this.config.MAIL_FROM,
        ...letter,
        to: { name: '', address: letter.to },
      });
      return 'mail';
    } catch (error) {
      this.log.error({ err: error }, 'mail not sent');
      throw new Refusal(503, {
        en: 'The e-mail could not be sent. Check the address, or try again in a few minutes.',
        de: 'Die E-Mail ließ sich nicht senden. Bitte die Adresse prüfen oder es in ein paar Minuten noch einmal versuchen.',
      });
    }
  }
}
