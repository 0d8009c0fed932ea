/** What a colour means. A tone never stands alone: a word or an icon goes with it. */
export type Tone = 'good' | 'warning' | 'danger' | 'info' | 'neutral';

interface ToneColors {
  /** For bars, dots and filled shapes. */
  solid: string;
  /** For text and icons on `solid`. */
  onSolid: string;
  /** For text and icons on a page, a card or `tint`. */
  text: string;
  tint: string;
}

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const green = { solid: '#62C268', onSolid: BLACK };
const amber = { solid: '#FF9800', onSolid: BLACK };
// A shade under #E53131, on which white falls just short of a contrast of 4.5.
const red = { solid: '#DC2B2B', onSolid: WHITE };
const grey = { solid: '#8B8B8B', onSolid: BLACK };

const darkColors = {
  page: BLACK,
  card: '#1C1C1C',
  cardEdge: '#1C1C1C',
  raised: '#272727',
  input: '#222222',
  sheet: '#111111',
  tabBar: '#111111',
  line: '#444444',
  text: WHITE,
  muted: '#ADADAD',
  accent: green.solid,
  onAccent: BLACK,
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  mode: 'dark' | 'light';
  colors: typeof darkColors;
  tones: Record<Tone, ToneColors>;
}

export const themes: Record<Theme['mode'], Theme> = {
  dark: {
    mode: 'dark',
    colors: darkColors,
    tones: {
      good: { ...green, text: green.solid, tint: '#132815' },
      warning: { ...amber, text: '#FFA726', tint: '#2E1E04' },
      danger: { ...red, text: '#FF7A7A', tint: '#331010' },
      info: { ...grey, text: WHITE, tint: '#272727' },
      neutral: { ...grey, text: '#ADADAD', tint: '#272727' },
    },
  },
  light: {
    mode: 'light',
    colors: {
      ...darkColors,
      page: WHITE,
      card: WHITE,
      cardEdge: '#E0E0E0',
      raised: '#F6F6F6',
      input: '#F1F1F1',
      sheet: WHITE,
      tabBar: '#F5F5F5',
      line: '#E0E0E0',
      text: BLACK,
      muted: '#5C5C5C',
      scrim: 'rgba(0, 0, 0, 0.45)',
    },
    tones: {
      good: { ...green, text: '#1F6F28', tint: '#E8F6E9' },
      warning: { ...amber, text: '#8A4B00', tint: '#FFF3E0' },
      danger: { ...red, text: '#B71C1C', tint: '#FDECEC' },
      info: { ...grey, text: BLACK, tint: '#F1F1F1' },
      neutral: { ...grey, text: '#5C5C5C', tint: '#F1F1F1' },
    },
  },
};
