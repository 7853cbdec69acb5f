/** The framing guide depicts a daylight photo, so it is the same in both themes. */
export const framingColors = {
  backdrop: ['#5FAE7A', '#2B7A55', '#154A38'],
  sunlight: '#F4F1B0',
  shade: '#03140F',
  viewfinder: '#FFFFFF',
  focusMark: '#FFD43B',
  stem: '#8CCB6B',
  leaf: '#4DA95B',
  leafLight: '#79C66A',
  leafVein: '#C9EBA4',
  distantLeaf: '#1C6344',
  disc: '#F2A91B',
  discRim: '#B9700F',
  floret: '#FFE680',
  /** Each runs from the base of a petal to its tip. */
  petals: {
    pink: ['#B82A78', '#F277B8', '#FFD3E9'],
    white: ['#C9D6B8', '#F4F7EE', '#FFFFFF'],
    orange: ['#C9500C', '#FF922B', '#FFD08A'],
    violet: ['#4F3AA8', '#9B84EE', '#D9CFFF'],
  },
};

export type PetalColorName = keyof typeof framingColors.petals;
