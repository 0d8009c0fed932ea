import { coordinatesOf, mapLinkOf, type Point } from '@school-safety/core/geo';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n';
import { showToast } from '../feedback/toasts';

function handOff(url: string, failure: string): void {
  Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: failure }));
}

/** Opens the SMS app with a text ready to send. Some Android apps keep only the first number. */
export function draftText(phones: string[], text: string): void {
  const [to, body] = [phones.join(','), encodeURIComponent(text)];
  const url =
    Platform.OS === 'ios' ? `sms:/open?addresses=${to}&body=${body}` : `sms:${to}?body=${body}`;
  handOff(url, i18n.t('safety:cannotText'));
}

export function openInMaps(place: Point): void {
  const at = coordinatesOf(place);
  const urls: Record<string, string> = {
    android: `geo:${at}?q=${at}`,
    ios: `https://maps.apple.com/?daddr=${at}`,
  };
  handOff(urls[Platform.OS] ?? mapLinkOf(place), i18n.t('safety:map.noApp', { at }));
}
