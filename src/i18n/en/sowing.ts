export const sowing = {} as const;
