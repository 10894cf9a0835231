import type { z } from 'zod';
import type { Language, Localized } from './language';

/** Options for `.refine()` and `ctx.addIssue()` that word a rule in every language. */
export function saying(wording: Localized): { params: { wording: Localized } } {
  return { params: { wording } };
}

const required: Localized = { en: 'This is required.', de: 'Diese Angabe fehlt.' };

const expectedTypes: Partial<Record<string, Localized>> = {
  number: { en: 'Enter a number.', de: 'Bitte eine Zahl eingeben.' },
  int: { en: 'Enter a whole number.', de: 'Bitte eine ganze Zahl eingeben.' },
  string: { en: 'Enter text.', de: 'Bitte Text eingeben.' },
};

const formats: Partial<Record<string, Localized>> = {
  email: {
    en: 'Enter an e-mail address such as name@example.com.',
    de: 'Bitte eine E-Mail-Adresse wie name@example.com eingeben.',
  },
  date: { en: 'Enter a date as YYYY-MM-DD.', de: 'Bitte ein Datum als JJJJ-MM-TT eingeben.' },
  url: {
    en: 'Enter a web address such as https://example.com.',
    de: 'Bitte eine Webadresse wie https://example.com eingeben.',
  },
};

function boundWording(origin: string, bound: string, [en, de]: [string, string]): Localized {
  if (origin === 'string')
    return { en: `Use ${en} ${bound} characters.`, de: `Bitte ${de} ${bound} Zeichen verwenden.` };
  if (origin === 'array')
    return { en: `Give ${en} ${bound} entries.`, de: `Bitte ${de} ${bound} Einträge angeben.` };
  return { en: `Enter ${en} ${bound}.`, de: `Bitte ${de} ${bound} eingeben.` };
}

function wordingOf(issue: z.core.$ZodRawIssue): Localized {
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return required;
      return (
        expectedTypes[issue.expected] ?? {
          en: `Expected ${issue.expected}.`,
          de: `Erwartet wird ${issue.expected}.`,
        }
      );
    case 'too_small':
      if (issue.input === '') return required;
      return boundWording(
        issue.origin,
        String(issue.minimum),
        issue.inclusive === false ? ['more than', 'mehr als'] : ['at least', 'mindestens'],
      );
    case 'too_big':
      return boundWording(
        issue.origin,
        String(issue.maximum),
        issue.inclusive === false ? ['less than', 'weniger als'] : ['at most', 'höchstens'],
      );
    case 'invalid_format':
      return (
        formats[issue.format] ?? {
          en: `This is not a valid ${issue.format}.`,
          de: `Das Format ist ungültig (${issue.format}).`,
        }
      );
    case 'invalid_value': {
      const choices = issue.values.map(String).join(', ');
      return { en: `Choose one of: ${choices}.`, de: `Zur Wahl stehen: ${choices}.` };
    }
    case 'unrecognized_keys': {
      const keys = issue.keys
        .slice(0, 5)
        .map((key) => key.slice(0, 40))
        .join(', ');
      return { en: `Unknown field: ${keys}.`, de: `Unbekanntes Feld: ${keys}.` };
    }
    default: {
      const own = issue.params as { wording?: Localized } | undefined;
      return own?.wording ?? { en: 'This value is not valid.', de: 'Dieser Wert ist ungültig.' };
    }
  }
}

/** Parse options that word each problem for a person, on a form and in a server's reply alike. */
export function inLanguage(language: Language): { error: (issue: z.core.$ZodRawIssue) => string } {
  return { error: (issue) => wordingOf(issue)[language] };
}

/** The first few problems in one line, each behind the name of its field. */
export function summarizeProblems(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join(' ');
}
