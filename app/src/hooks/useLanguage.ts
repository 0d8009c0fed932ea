import type { Language } from '@school-safety/core/common';
import { useLayoutEffect } from 'react';
import { deviceLanguage, i18n } from '../i18n';
import { useAppSelector } from '../redux/hooks';

/** The language chosen on this phone, or else the account's, or else the phone's own. */
export const useLanguage = (): Language =>
  useAppSelector(
    ({ preferences, session: { user } }) =>
      preferences.language ?? (user?.name ? user.language : null),
  ) ?? deviceLanguage();

export function useAppliedLanguage(): void {
  const language = useLanguage();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
