export const bedEditor = {} as const;
