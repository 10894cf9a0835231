import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage, isWriteCollision } from '../database/outage';
import { requestLanguage } from '../http/request-language';
import { Refusal } from './refusal';

const unreadable = new Refusal(422, {
  en: 'The request could not be read. Send valid JSON to a valid address.',
  de: 'Die Anfrage ist nicht lesbar. Bitte gültiges JSON an eine gültige Adresse senden.',
});
const frameworkRefusals = [
  new Refusal(404, {
    en: 'There is nothing at this address.',
    de: 'Unter dieser Adresse gibt es nichts.',
  }),
  new Refusal(413, { en: 'The request is too large.', de: 'Die Anfrage ist zu groß.' }),
  new Refusal(415, {
    en: 'This content type is not accepted here.',
    de: 'Dieser Inhaltstyp wird hier nicht angenommen.',
  }),
];
const outage = new Refusal(503, {
  en: 'The server cannot reach its database. Try again in a moment.',
  de: 'Der Server erreicht seine Datenbank nicht. Bitte gleich noch einmal versuchen.',
});
const collision = new Refusal(503, {
  en: 'This clashed with another change and was not saved. Try again.',
  de: 'Das hat sich mit einer anderen Änderung überschnitten und wurde nicht gespeichert. Bitte noch einmal versuchen.',
});
const fault = new Refusal(500, {
  en: 'Something went wrong on the server. Try again later.',
  de: 'Auf dem Server ist etwas schiefgegangen. Bitte später noch einmal versuchen.',
});

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : (error as { statusCode?: number }).statusCode;
  if (status !== undefined && status < 500) {
    return frameworkRefusals.find((refusal) => refusal.status === status) ?? unreadable;
  }
  if (isWriteCollision(error)) return collision;
  return isDatabaseOutage(error) ? outage : fault;
}

/** Turns every failure into `{ message }` in the caller's language. Internal details stay here. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<FastifyRequest>();
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, wording, retryAfterSeconds, details } = refusalFor(error);
    // A refusal is made once, so its stack says nothing. Its words name the cause.
    const cause = error instanceof Refusal ? { reason: wording.en } : { err: error };
    if (status >= 500) request.log.error(cause, 'request failed');
    // Fastify would hang up on a body that is still arriving, and its sender would miss the reason.
    reply.removeHeader('connection');
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
    reply.status(status).send({ message: wording[requestLanguage(request)], ...details });
  }
}
