import { themes } from './palettes';

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colours) {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.values(themes))(
  'all text in the $mode theme has a contrast of 4.5',
  ({ colors, tones }) => {
    const { page, card, raised, input, sheet, tabBar } = colors;
    const inks = [colors.text, colors.muted, ...Object.values(tones).map(tone => tone.text)];
    const grounds = [
      page,
      card,
      raised,
      input,
      sheet,
      tabBar,
      ...Object.values(tones).map(tone => tone.tint),
    ];
    const pairs = [
      ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
      ...Object.values(tones).map(tone => [tone.onSolid, tone.solid]),
    ];
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  },
);
