import { writeFileSync } from 'node:fs';
import {
  COLUMN_COUNT,
  ELEVATION_STEP_M,
  getCellIndex,
  LAYER_NAMES,
  MAX_BYTE,
  ROW_COUNT,
  type LayerName,
} from '../../src/services/bundled/climate/climateTable';
import { runCommand } from '../support/runCommand';
import { readClimateMap, readRelief, type Grid } from './sourceGrids';
import { CLIMATE_TABLE_PATH } from './tableFile';

const USAGE = 'Usage: npm run build:climate -- INPUT_DIRECTORY (see docs/climate-data.md)';

/** The region of a cell is the 7 x 7 cells around it. */
const REGION_RADIUS_CELLS = 3;

type Layer = Grid['getValue'];

function computeBlockMean(getValue: Layer, firstRow: number, firstColumn: number, blockSize: number): number {
  let total = 0;
  for (let row = firstRow; row < firstRow + blockSize; row++) {
    for (let column = firstColumn; column < firstColumn + blockSize; column++) {
      total += getValue(row, column);
    }
  }
  return total / blockSize ** 2;
}

/** Returns the block means of `grid` at the table's resolution, after `transformValue`. */
function downsampleGrid(grid: Grid, transformValue = (value: number) => value): Layer {
  const blockSize = grid.rowCount / ROW_COUNT;
  const getValue: Layer = (row, column) => transformValue(grid.getValue(row, column));
  const means = Float64Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, cellIndex) =>
    computeBlockMean(
      getValue,
      Math.floor(cellIndex / COLUMN_COUNT) * blockSize,
      (cellIndex % COLUMN_COUNT) * blockSize,
      blockSize,
    ),
  );
  return (row, column) => means[getCellIndex(row, column)] ?? NaN;
}

function buildLayers(inputDirectory: string): Record<LayerName, Layer> {
  const relief = readRelief(inputDirectory);
  const cellSea = downsampleGrid(relief, (elevationM) => (elevationM <= 0 ? MAX_BYTE : 0));
  return {
    julyTemperature: downsampleGrid(readClimateMap(inputDirectory, 'temp-july')),
    decemberTemperature: downsampleGrid(readClimateMap(inputDirectory, 'temp-dec')),
    julyPrecipitation: downsampleGrid(readClimateMap(inputDirectory, 'precip-july')),
    decemberPrecipitation: downsampleGrid(readClimateMap(inputDirectory, 'precip-dec')),
    elevation: downsampleGrid(relief, (elevationM) => Math.max(elevationM, 0) / ELEVATION_STEP_M),
    cellSea,
    regionSea: (row, column) =>
      computeBlockMean(
        cellSea,
        row - REGION_RADIUS_CELLS,
        column - REGION_RADIUS_CELLS,
        2 * REGION_RADIUS_CELLS + 1,
      ),
  };
}

function encodeTable(layers: Record<LayerName, Layer>): string {
  const bytes = new Uint8ClampedArray(ROW_COUNT * COLUMN_COUNT * LAYER_NAMES.length);
  for (let row = 0; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const cell = LAYER_NAMES.map((name) => layers[name](row, column));
      bytes.set(cell, getCellIndex(row, column) * LAYER_NAMES.length);
    }
  }
  return Buffer.from(bytes.buffer).toString('base64');
}

function buildClimateTable(inputDirectory: string | undefined): void {
  if (inputDirectory === undefined) {
    throw new Error(USAGE);
  }
  const table = encodeTable(buildLayers(inputDirectory));
  writeFileSync(CLIMATE_TABLE_PATH, `${JSON.stringify(table)}\n`);
  console.log(`Wrote ${table.length} base64 characters to ${CLIMATE_TABLE_PATH}`);
}

void runCommand(() => buildClimateTable(process.argv[2]));
