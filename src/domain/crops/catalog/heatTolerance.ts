/** The warm-season crops that keep cropping through hot months. */
export const HEAT_TOLERANT_CROP_IDS: ReadonlySet<string> = new Set([
  'basil',
  'black-eyed-bean',
  'lemongrass',
  'melon',
  'okra',
  'peanut',
  'sunflower',
  'sweet-potato',
  'watermelon',
  'zinnia',
]);
