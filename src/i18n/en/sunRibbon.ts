export const sunRibbon = {} as const;
