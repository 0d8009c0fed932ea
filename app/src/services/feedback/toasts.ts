import { SECOND } from '@school-safety/core/common';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../../themes';
import { observable } from '../../utils/observable';
import { describeError } from '../api/describe-error';

export interface Toast {
  title: string;
  body?: string;
  tone?: Tone;
  onPress?: () => void;
}

const MOST_AT_ONCE = 2;

export const toasts = observable<(Toast & { id: number })[]>([]);
let lastId = 0;

export const dismissToast = (id: number): void =>
  toasts.set(toasts.get().filter(toast => toast.id !== id));

export function showToast(toast: Toast): void {
  const id = ++lastId;
  toasts.set([{ ...toast, id }, ...toasts.get()].slice(0, MOST_AT_ONCE));
  AccessibilityInfo.announceForAccessibility([toast.title, toast.body].join(' '));
  const needsReading = toast.body || toast.tone === 'danger';
  setTimeout(() => dismissToast(id), (needsReading ? 8 : 3) * SECOND);
}

/** Awaits a write, shows its failure or the given success message, and says whether it worked. */
export async function attempt(work: Promise<unknown>, successMessage?: string): Promise<boolean> {
  try {
    await work;
  } catch (error) {
    showToast({ title: describeError(error), tone: 'danger' });
    return false;
  }
  if (successMessage) {
    showToast({ title: successMessage, tone: 'good' });
  }
  return true;
}
