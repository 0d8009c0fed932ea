/** What browsers and Node have, and Hermes under React Native lacks or has only in part. */
const UNSAFE = new RegExp(
  [
    /\bIntl\.(?:DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter)\b/,
    /\b(?:dateStyle|timeStyle|formatRange|Intl\.supportedValuesOf)\b/,
    /(?<![\w.])structuredClone(?=\()|\bTextDecoder\b|\bWebAssembly\.\w+|\bBuffer\.(?:from|alloc)\b/,
    /\.(?:toSorted|toWellFormed|isWellFormed|throwIfAborted|isSubsetOf|symmetricDifference)(?=\()/,
    /\b(?:Object|Map)\.groupBy|\bArray\.fromAsync|\bPromise\.(?:withResolvers|try)\b/,
    /\bnew URL(?:SearchParams)?\b|\bURL\.(?:canParse|parse)\b|\bAbortSignal\.(?:abort|any|timeout)\b/,
    /\bcrypto\.(?:subtle|randomUUID)\b|\bnew FinalizationRegistry\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** Uses that were read and do no harm, by the package that holds them. */
const HARMLESS: Record<string, RegExp> = {
  // They define these, or test for them before use.
  'react-native': /new URLSearchParams|structuredClone/,
  'react-native-mmkv': /FinalizationRegistry/,
  'react-native-worklets': /TextDecoder|throwIfAborted|AbortSignal/,
  'react-hook-form': /randomUUID|URLSearchParams/,
  // Only in a browser, in Node or in its fetch adapter; a phone takes XMLHttpRequest.
  axios: /new URL|Buffer\./,
  // Only for z.url() and formats such as {{n, list}}, which the app does not use.
  zod: /URL/,
  i18next: /Intl\./,
  // Only in fetchBaseQuery, which the app does not use.
  '@reduxjs/toolkit': /AbortSignal\.abort|URLSearchParams/,
};

const isComment = (line: string) => /^\s*(\/\/|\/?\*)/.test(line);
const packageOf = (file: string) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? '';

/** A search of the bundle's text, so it finds a name as written and not one that is computed. */
export function missingApis(
  bundle: string,
  sourceAt: (line: number, column: number) => string,
): string[] {
  const faults = new Set<string>();
  bundle.split('\n').forEach((text, line) => {
    for (const { 0: api, index } of isComment(text) ? [] : text.matchAll(UNSAFE)) {
      const file = sourceAt(line, index);
      if (!HARMLESS[packageOf(file)]?.test(api)) {
        faults.add(`${file} uses ${api}, which a phone lacks`);
      }
    }
  });
  return [...faults];
}
