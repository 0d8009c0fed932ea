import type { Tokens } from '@school-safety/core/accounts';

const KEY = 'school-safety.tokens';

export async function readTokens(): Promise<Tokens | null> {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null');
}

export async function writeTokens(tokens: Tokens | null): Promise<void> {
  localStorage.setItem(KEY, JSON.stringify(tokens));
}
