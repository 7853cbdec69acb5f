import type { HarvestUnit } from '../../src/domain/records/planting';

export interface SamplePlanting {
  /** 0 is the current season, -1 the one before. */
  seasonOffset: number;
  bedId: string;
  cropId: string;
  variety: string | null;
  /** The whole yield, picked in two harvests. */
  quantity: number;
  unit: HarvestUnit;
  /** Days by which the first harvest missed its planned date. */
  harvestDelayDays: number;
}

type Row = [
  seasonOffset: number,
  bedId: string,
  cropId: string,
  variety: string | null,
  quantity: number,
  unit: HarvestUnit,
  harvestDelayDays: number,
];

const KITCHEN = 'kitchen-bed';
const APPLE = 'under-the-apple';
const PASSAGE = 'side-passage';

const ROWS: Row[] = [
  [-3, KITCHEN, 'tomato', 'Moneymaker', 3.4, 'kg', 12],
  [-3, KITCHEN, 'courgette', 'Defender', 24, 'piece', 4],
  [-3, APPLE, 'lettuce', 'Little Gem', 12, 'piece', -3],
  [-3, APPLE, 'radish', 'French Breakfast', 6, 'bunch', 2],
  [-3, APPLE, 'carrot', 'Autumn King', 4.4, 'kg', 16],
  [-3, PASSAGE, 'spinach', null, 1.2, 'kg', 6],
  [-2, KITCHEN, 'tomato', 'Sungold', 4.8, 'kg', -8],
  [-2, KITCHEN, 'tomato', 'Black Krim', 2.6, 'kg', 14],
  [-2, KITCHEN, 'carrot', 'Nantes', 3.6, 'kg', 10],
  [-2, APPLE, 'pea', 'Kelvedon Wonder', 1.6, 'kg', 7],
  [-2, APPLE, 'lettuce', 'Lollo Rosso', 8, 'piece', 5],
  [-2, PASSAGE, 'kale', 'Nero di Toscana', 10, 'bunch', 9],
  [-1, KITCHEN, 'tomato', 'Sungold', 5.4, 'kg', -6],
  [-1, KITCHEN, 'tomato', 'Gardener’s Delight', 4.2, 'kg', 3],
  [-1, KITCHEN, 'french-bean', 'Cobra', 3.8, 'kg', 5],
  [-1, KITCHEN, 'garlic', 'Solent Wight', 22, 'piece', 4],
  [-1, APPLE, 'chard', 'Bright Lights', 14, 'bunch', 0],
  [-1, APPLE, 'lettuce', 'Little Gem', 16, 'piece', -5],
  [-1, APPLE, 'lettuce', 'Winter Density', 11, 'piece', 9],
  [-1, PASSAGE, 'parsley', null, 8, 'bunch', 8],
  [0, KITCHEN, 'tomato', 'Sungold', 5, 'kg', -7],
  [0, KITCHEN, 'cucumber', 'Marketmore', 18, 'piece', 3],
  [0, KITCHEN, 'carrot', 'Nantes', 3.2, 'kg', 8],
  [0, KITCHEN, 'courgette', 'Defender', 20, 'piece', 2],
  [0, APPLE, 'lettuce', 'Little Gem', 14, 'piece', -4],
  [0, APPLE, 'spinach', null, 1.4, 'kg', 3],
  [0, PASSAGE, 'spring-onion', 'White Lisbon', 6, 'bunch', 1],
];

export const SAMPLE_PLANTINGS = ROWS.map(
  ([seasonOffset, bedId, cropId, variety, quantity, unit, harvestDelayDays]): SamplePlanting => ({
    seasonOffset,
    bedId,
    cropId,
    variety,
    quantity,
    unit,
    harvestDelayDays,
  }),
);
