import { toLatinDigits } from '../common';
import type { GateStudent } from './gate-api';

type Searchable = Pick<GateStudent, 'name' | 'className' | 'admissionNo'>;

const wordsOf = (text: string) =>
  toLatinDigits(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u200b-\u200f'’]/g, '')
    .toLowerCase()
    .split(/[\s.,/-]+/)
    .filter(Boolean);

/** Prepares a roster for search by name, class or admission number, in any order of words. */
export function searchOver<S extends Searchable>(students: readonly S[]): (typed: string) => S[] {
  const entries = students.map(student => {
    const classWords = wordsOf(student.className);
    return {
      student,
      // "5-A" and "Class 5 A" are also typed as "5a".
      words: [
        ...wordsOf(student.name),
        ...classWords,
        ...classWords.map((_, from) => classWords.slice(from).join('')),
      ],
      number: wordsOf(student.admissionNo ?? '').join(''),
    };
  });
  return typed => {
    const terms = wordsOf(typed);
    return entries
      .filter(
        ({ words, number }) =>
          terms.every(
            term =>
              words.some(word => word.startsWith(term)) ||
              // A lone digit is a class: nearly every admission number holds one.
              (term.length > 1 ? number.includes(term) : number === term),
          ) ||
          (terms.length > 1 && number.includes(terms.join(''))),
      )
      .map(entry => entry.student);
  };
}
