import type { BedShape, ObstacleShape } from '../../src/domain/records/bed';

export interface SampleBed extends BedShape {
  id: string;
  name: string;
  obstacles: ObstacleShape[];
}

/** Laid out for the northern hemisphere. */
export const SAMPLE_BEDS: SampleBed[] = [
  {
    id: 'kitchen-bed',
    name: 'Kitchen bed',
    facingDeg: 180,
    widthM: 3.6,
    lengthM: 1.8,
    obstacles: [
      { type: 'fence', bearingDeg: 270, distanceM: 3, heightM: 1.8, widthM: 6 },
      { type: 'tree', bearingDeg: 120, distanceM: 7, heightM: 4, widthM: 3 },
    ],
  },
  {
    id: 'under-the-apple',
    name: 'Under the apple',
    facingDeg: 180,
    widthM: 2.4,
    lengthM: 1.2,
    obstacles: [
      { type: 'tree', bearingDeg: 190, distanceM: 2.5, heightM: 5, widthM: 3.5 },
      { type: 'fence', bearingDeg: 90, distanceM: 2, heightM: 1.8, widthM: 6 },
    ],
  },
  {
    id: 'side-passage',
    name: 'Side passage',
    facingDeg: 90,
    widthM: 3,
    lengthM: 0.8,
    obstacles: [
      { type: 'building', bearingDeg: 270, distanceM: 1.2, heightM: 6, widthM: 8 },
      { type: 'wall', bearingDeg: 90, distanceM: 1.6, heightM: 2, widthM: 8 },
    ],
  },
];
