import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { FIELD_MESSAGES } from '@school-safety/core/common';
import * as bn from './locales/bn';
import * as en from './locales/en';
import * as hi from './locales/hi';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholdersByKey = locale =>
  Object.fromEntries(
    flatten(locale).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
const codesUnder = section => Object.values(en).flatMap(area => Object.keys(area[section] ?? {}));

describe.each([
  ['hi', hi, /[\u0900-\u0963]/],
  ['bn', bn, /[\u0980-\u09ff]/],
])('%s', (_, locale, script) => {
  test('has the keys and placeholders of English', () => {
    expect(placeholdersByKey(locale)).toEqual(placeholdersByKey(en));
  });

  test('has no words left in English alone', () => {
    const hasWords = text =>
      /[a-z]{4}/.test(text.replace(/{{.+?}}/g, '').replace(/Excel|xlsx/g, ''));
    expect(flatten(locale).filter(([, text]) => hasWords(text) && !script.test(text))).toEqual([]);
  });
});

test('every problem that the server can answer with is translated', () => {
  const core = join(__dirname, '../../../core/src');
  const codes = readdirSync(core, { recursive: true })
    .map(file => join(core, file))
    .filter(file => /(?<!test)\.ts$/.test(file) && readFileSync(file).includes('= defineProblems'))
    .flatMap(file => Object.entries(jest.requireActual(file)))
    .filter(([name]) => /^(?!define).+Problems$/.test(name))
    .flatMap(([, problems]) => Object.keys(problems));

  expect(codes).toContain('sign_in_code_wrong');
  expect(codes.filter(code => !codesUnder('problems').includes(code))).toEqual([]);
});

test('no problem is translated in two places', () => {
  expect(codesUnder('problems').filter((code, index, all) => all.indexOf(code) !== index)).toEqual(
    [],
  );
});

test('every message on a field is translated', () => {
  expect(codesUnder('fields')).toEqual(expect.arrayContaining([...FIELD_MESSAGES]));
});
