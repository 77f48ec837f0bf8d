import { darkColors, getTint, lightColors } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'approach',
  'reach',
  'sprint10',
  'personalRecord',
  'success',
  'error',
];

function parseChannels(color) {
  return color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
}

function blendChannels([red, green, blue, alpha], backgroundChannels) {
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstChannels, secondChannels) {
  const luminances = [firstChannels, secondChannels].map(
    (channels) => calculateLuminance(channels) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_TOKENS)('keeps %s legible on every surface and on its own tint', (token) => {
    const backgrounds = [colors.background, colors.surface].map(parseChannels);
    const tintedBackgrounds = backgrounds.map((background) =>
      blendChannels(parseChannels(getTint(colors[token])), background),
    );

    for (const background of [
      ...backgrounds,
      ...tintedBackgrounds,
      parseChannels(colors.surfaceRaised),
    ]) {
      expect(calculateContrast(parseChannels(colors[token]), background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    }
  });
});
