import { Platform, type TextStyle } from 'react-native';
import { widthPercentageToDP } from 'react-native-responsive-screen';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { card: 10, sheet: 24, pill: 999 } as const;
export const sizes = {
  touch: 48,
  control: 52,
  icon: 22,
  smallIcon: 16,
  titleBar: 56,
  /** The widest that content gets on a tablet. */
  content: 640,
  /** How far the SOS button rises above the tab bar. */
  tabBarRise: 28,
} as const;

/** Headers never scroll away, so their text grows less than the page's. */
export const HEADER_TEXT_SCALE = 1.4;

// A phone falls back to its own Noto fonts for Devanagari and Bengali.
const fontFamily = Platform.OS === 'web' ? 'Noto Sans, Noto Sans Bengali, sans-serif' : 'Noto Sans';

// Read at arm's length, so it grows with the screen: 36 on a small phone.
const displaySize = Math.min(widthPercentageToDP(10), 48);

// Lines are tall enough for the marks above and below Devanagari and Bengali letters.
export const typography = {
  display: { fontFamily, fontSize: displaySize, lineHeight: displaySize * 1.35, fontWeight: '700' },
  title: { fontFamily, fontSize: 25, lineHeight: 34, fontWeight: '700' },
  heading: { fontFamily, fontSize: 18, lineHeight: 26, fontWeight: '700' },
  strong: { fontFamily, fontSize: 15, lineHeight: 22, fontWeight: '500' },
  body: { fontFamily, fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontFamily, fontSize: 13, lineHeight: 19, fontWeight: '400' },
  badge: { fontFamily, fontSize: 12, lineHeight: 18, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
