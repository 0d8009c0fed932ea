import type { Language } from '@school-safety/core/common';
import type { SmsContent } from './sender';

/** The names between double braces in a text. */
export type Placeholders<Text extends string> =
  Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholders<Rest> : never;

export const fill = (text: string, variables: Record<string, string>): string =>
  text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => variables[name] ?? '');

/** Every SMS that the server can send, by template id: the list to register with an operator. */
export const smsTemplates = new Map<string, string>();

export function defineSms<const English extends string>(
  name: string,
  texts: { en: English } & Record<Language, string>,
): (language: Language, variables: Record<Placeholders<English>, string>) => SmsContent {
  for (const [language, text] of Object.entries(texts)) {
    smsTemplates.set(`${name}.${language}`, text);
  }
  return (language, variables) => ({
    templateId: `${name}.${language}`,
    variables,
    text: fill(texts[language], variables),
  });
}
