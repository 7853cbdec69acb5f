export const plantings = {} as const;
