export const languages = ['en', 'de'] as const;
export type Language = (typeof languages)[number];

/** One text in every language. */
export type Localized = Readonly<Record<Language, string>>;

/** The supported language for a tag such as "de-AT" or an Accept-Language header; else English. */
export function languageOf(tag: string | undefined): Language {
  return languages.find((language) => tag?.toLowerCase().startsWith(language)) ?? 'en';
}
