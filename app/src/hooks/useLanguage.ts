import type { Language } from '@school-safety/core/common';
import { useLayoutEffect } from 'react';
import { deviceLanguage, i18n } from '../i18n';
import { useAppSelector } from '../redux/hooks';

/** The language chosen on this phone, or else the phone's own. */
export const useLanguage = (): Language =>
  useAppSelector(state => state.preferences.language) ?? deviceLanguage();

export function useAppliedLanguage(): void {
  const language = useLanguage();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
