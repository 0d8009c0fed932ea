import { DEFAULT_TIME_ZONE } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../redux/hooks';
import { createTimeFormat, type TimeFormat } from '../utils/time-format';

// Shared, since every row of a list asks and an Intl formatter is slow to build.
const formats = new Map<string, TimeFormat>();

/** Formats in the user's language, and in the given zone or else that of the user's school. */
export function useTimeFormat(timeZone?: string): TimeFormat {
  const { language } = useTranslation().i18n;
  const schoolZone = useAppSelector(state => state.session.user?.staff?.timeZone);
  const zone = timeZone ?? schoolZone ?? DEFAULT_TIME_ZONE;
  const key = `${language} ${zone}`;
  const format = formats.get(key) ?? createTimeFormat(language, zone);
  formats.set(key, format);
  return format;
}
