import { PALETTES } from '../../constants/palette';

function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const { page, panel, chosen, mist, strong, quiet, action, edge, gauge } = palette;
  const tones = Object.values(palette.tones);

  test('gives text a contrast of 4.5', () => {
    const inUse = [
      ...pairs([strong, quiet, action, ...tones.map(({ ink }) => ink)], [page, panel, chosen, mist]),
      ...tones.map(({ ink, tint }) => [ink, tint]),
      [strong, palette.sky],
      [palette.onAction, action],
      [palette.onGold, palette.gold],
    ];
    expect(inUse.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test('gives borders and bars a contrast of 3', () => {
    expect(pairs([edge, gauge, action], [page, panel]).filter((pair) => contrast(pair) < 3)).toEqual([]);
  });
});
