import { isUtf8 } from 'node:buffer';
import { errorCodes, type FastifyInstance } from 'fastify';
import { Refusal } from '../errors/refusal';

const mostLevels = 32;
const mostValues = 150_000;

const notUtf8 = new Refusal(422, {
  en: 'The request is not in UTF-8.',
  de: 'Die Anfrage ist nicht in UTF-8 kodiert.',
});
const tooDeep = new Refusal(422, {
  en: `The request is nested more than ${mostLevels} levels deep.`,
  de: `Die Anfrage ist tiefer als ${mostLevels} Ebenen verschachtelt.`,
});
const tooMany = new Refusal(413, {
  en: `The request holds more than ${mostValues.toLocaleString('en')} values. Send it in parts.`,
  de: `Die Anfrage enthält mehr als ${mostValues.toLocaleString('de')} Werte. Bitte in Teilen senden.`,
});

const [quote, backslash, comma, openList, openObject, closeList, closeObject] =
  Buffer.from('"\\,[{]}');

/** A byte limit alone is not enough: parsed, `{},{},…` takes some twenty times its size. */
function refusalOf(json: Buffer): Refusal | undefined {
  if (!isUtf8(json)) return notUtf8;
  let levels = 0;
  let values = 0;
  let isInText = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === quote) isInText = !isInText;
    else if (isInText) at += byte === backslash ? 1 : 0;
    else if (byte === closeList || byte === closeObject) levels--;
    else if (byte === comma || byte === openList || byte === openObject) {
      if (byte !== comma && ++levels > mostLevels) return tooDeep;
      if (++values > mostValues) return tooMany;
    }
  }
  return undefined;
}

/** An empty body counts as none, since many clients name a type on every request. */
export function readJsonBodies(fastify: FastifyInstance): void {
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length > 0 ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null),
  );
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, json, done) => {
      const refusal = refusalOf(json);
      if (refusal || json.length === 0) done(refusal ?? null);
      else void parse(request, json.toString(), done);
    },
  );
}
