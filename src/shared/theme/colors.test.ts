import { darkColors, lightColors } from './colors';

const WCAG_AA_CONTRAST = 4.5;

function parseColor(color) {
  if (color.startsWith('#')) {
    return [...[1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)), 1];
  }
  return color.match(/[\d.]+/g).map(Number);
}

/** `layers` runs from the opaque bottom colour to the top one. */
function computeLuminance(layers) {
  const channels = layers
    .map(parseColor)
    .reduce((below, above) => below.map((value, index) => value + (above[index] - value) * above[3]));
  const [red, green, blue] = channels.map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_scheme, colors) => {
  const surfaces = [
    ...colors.backgroundGradient,
    ...colors.barGradient,
    ...colors.cardGradient,
    colors.modal,
  ];
  const getLowestContrast = (textColor, overlay) =>
    Math.min(...surfaces.map((surface) => computeContrast(textColor, [surface, overlay])));

  it.each(['text', 'textSecondary'])('has AA contrast for %s on a control', (name) => {
    expect(getLowestContrast(colors[name], colors.control)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });

  it.each(Object.entries(colors.accents))('has AA contrast for %s text on its tint', (_name, accent) => {
    expect(getLowestContrast(accent.text, accent.tint)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });

  it.each(['primary', 'snackbar', 'snackbarError'])('has AA contrast for onPrimary on %s', (name) => {
    expect(computeContrast(colors.onPrimary, [colors[name]])).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
