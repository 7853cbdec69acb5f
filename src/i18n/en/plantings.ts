export const plantings = {
  tile: { picked: 'Picked', finished: 'Finished' },
  harvest: {
    amounts: {
      piece_one: '1 piece',
      piece_other: '{{count}} pieces',
      bunch_one: '1 bunch',
      bunch_other: '{{count}} bunches',
    },
  },
} as const;
