export const sowing = { legend: { frost: 'Frost' } } as const;
