export const crops = {} as const;
