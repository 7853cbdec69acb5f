import { z } from 'zod';
import {
  createIntegerField,
  createNumberField,
  idField,
  instantField,
  monthlyValuesField,
  nameField,
} from './fields';
import { RANGES } from './limits';

export const bedSchema = z.object({
  id: idField,
  gardenId: idField,
  name: nameField,
  /** Compass direction of the bed's front. Width runs across the front, length along the facing. */
  facingDeg: createIntegerField(RANGES.bearingDeg),
  widthM: createNumberField(RANGES.bedSideM),
  lengthM: createNumberField(RANGES.bedSideM),
  monthlyEffHours: monthlyValuesField,
  updatedAt: instantField,
});
export type Bed = z.infer<typeof bedSchema>;
export type BedShape = Pick<Bed, 'facingDeg' | 'widthM' | 'lengthM'>;

export const OBSTACLE_TYPES = ['fence', 'wall', 'tree', 'building'] as const;
export type ObstacleType = (typeof OBSTACLE_TYPES)[number];

export const obstacleSchema = z.object({
  id: idField,
  bedId: idField,
  type: z.enum(OBSTACLE_TYPES),
  /** True compass bearing from the centre of the bed. */
  bearingDeg: createIntegerField(RANGES.bearingDeg),
  distanceM: createNumberField(RANGES.obstacleDistanceM),
  heightM: createNumberField(RANGES.obstacleHeightM),
  widthM: createNumberField(RANGES.obstacleWidthM),
});
export type Obstacle = z.infer<typeof obstacleSchema>;
export type ObstacleShape = Omit<Obstacle, 'id' | 'bedId'>;
