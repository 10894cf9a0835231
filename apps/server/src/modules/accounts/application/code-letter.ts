import type { Language } from '@caravan/schema';
import type { Letter } from '../../../core/mail/mailer.service';

export function codeLetter(
  to: string,
  code: string,
  validMinutes: number,
  language: Language,
): Letter {
  const letters = {
    en: {
      subject: 'Your Caravan Load sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${validMinutes} minutes.\nIf you did not ask for it, you can ignore this message.`,
    },
    de: {
      subject: 'Dein Anmeldecode für Caravan Load',
      text: `Dein Anmeldecode lautet ${code}\n\nEr gilt einmal und ${validMinutes} Minuten lang.\nFalls du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.`,
    },
  };
  return { to, ...letters[language] };
}
