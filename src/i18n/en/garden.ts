export const garden = {} as const;
