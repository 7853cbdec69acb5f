export const bedDetail = {} as const;
