import type { Coordinates } from '../../../domain/records/garden';
import { clampValue } from '../../../domain/units/measures';

/** Hermes provides this global, but React Native's type definitions omit it. */
declare function atob(base64: string): string;

// The table is one base64 string: rows from 90 N, columns from 180 W, one byte per layer in a cell.

const CELLS_PER_DEGREE = 2;
export const ROW_COUNT = 180 * CELLS_PER_DEGREE;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
export const ELEVATION_STEP_M = 25;
export const MAX_BYTE = 255;

export const LAYER_NAMES = [
  'julyTemperature',
  'decemberTemperature',
  'julyPrecipitation',
  'decemberPrecipitation',
  'elevation',
  'cellSea',
  'regionSea',
] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

/** The end points of the source maps' temperature legend. */
const LEGEND_MIN_C = -69;
const LEGEND_RANGE_C = 111;

const BYTES_PER_BASE64_GROUP = 3;
const CHARACTERS_PER_BASE64_GROUP = 4;

export interface RegionalClimate {
  julyMeanC: number;
  decemberMeanC: number;
  /** Grey levels of the source maps: about mm a month up to 128, compressed above. */
  julyPrecipitation: number;
  decemberPrecipitation: number;
  elevationM: number;
  cellSeaFraction: number;
  regionSeaFraction: number;
}

/** Rows clamp at the poles and columns wrap at the antimeridian. */
export function getCellIndex(row: number, column: number): number {
  const clampedRow = clampValue(row, 0, ROW_COUNT - 1);
  return clampedRow * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}

/** Decodes only the base64 groups that hold the cell. Each character of the result is one byte. */
function readCell(table: string, row: number, column: number): string {
  const byteOffset = getCellIndex(row, column) * LAYER_NAMES.length;
  const startGroup = Math.floor(byteOffset / BYTES_PER_BASE64_GROUP);
  const endGroup = Math.ceil((byteOffset + LAYER_NAMES.length) / BYTES_PER_BASE64_GROUP);
  const groups = table.slice(
    startGroup * CHARACTERS_PER_BASE64_GROUP,
    endGroup * CHARACTERS_PER_BASE64_GROUP,
  );
  return atob(groups).slice(byteOffset % BYTES_PER_BASE64_GROUP);
}

/** Interpolates bilinearly between the centres of the four nearest cells. */
export function readRegionalClimate(table: string, { lat, lon }: Coordinates): RegionalClimate {
  const rowPosition = (90 - lat) * CELLS_PER_DEGREE - 0.5;
  const columnPosition = (lon + 180) * CELLS_PER_DEGREE - 0.5;
  const row = Math.floor(rowPosition);
  const column = Math.floor(columnPosition);
  const southWeight = rowPosition - row;
  const eastWeight = columnPosition - column;
  const corners = [
    { bytes: readCell(table, row, column), weight: (1 - southWeight) * (1 - eastWeight) },
    { bytes: readCell(table, row, column + 1), weight: (1 - southWeight) * eastWeight },
    { bytes: readCell(table, row + 1, column), weight: southWeight * (1 - eastWeight) },
    { bytes: readCell(table, row + 1, column + 1), weight: southWeight * eastWeight },
  ];

  function interpolateLayer(name: LayerName): number {
    const layerIndex = LAYER_NAMES.indexOf(name);
    return corners.reduce((total, { bytes, weight }) => total + bytes.charCodeAt(layerIndex) * weight, 0);
  }

  return {
    julyMeanC: LEGEND_MIN_C + (interpolateLayer('julyTemperature') * LEGEND_RANGE_C) / MAX_BYTE,
    decemberMeanC: LEGEND_MIN_C + (interpolateLayer('decemberTemperature') * LEGEND_RANGE_C) / MAX_BYTE,
    julyPrecipitation: interpolateLayer('julyPrecipitation'),
    decemberPrecipitation: interpolateLayer('decemberPrecipitation'),
    elevationM: interpolateLayer('elevation') * ELEVATION_STEP_M,
    cellSeaFraction: interpolateLayer('cellSea') / MAX_BYTE,
    regionSeaFraction: interpolateLayer('regionSea') / MAX_BYTE,
  };
}
