import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import jpeg from 'jpeg-js';
import { NetCDFReader } from 'netcdfjs';

/** Row 0 starts at 90 N and column 0 at 180 W. */
export interface Grid {
  rowCount: number;
  getValue(row: number, column: number): number;
}

const MAP_SHA256 = {
  'temp-july': '3ee5d6735cae993afd70ab212e96a488f68770842a5378d74639bfee8bfa4a06',
  'temp-dec': '8ad34dd194eefe356ee9b6775f381bc69bb3600225b99ff9f11f5a03ee07edd3',
  'precip-july': '23f765418e1d329652426a613854b6a94dba6bbf030bf6a91790300ce6e6f4f0',
  'precip-dec': '1ad87df0e1ccc5748b97ed93b3d10d796913c99b8bfc4c0a122ccfe7a40a5c65',
};
const RELIEF_SHA256 = '1455d5e5feebd183d0bef5538a750ca8a44801e1503f964df900831c224459ce';
const RELIEF_ROW_COUNT = 2160;
const RELIEF_COLUMN_COUNT = 4320;
const RGBA_CHANNEL_COUNT = 4;

/** The model's coefficients were fitted to exactly these files. */
function readVerifiedFile(filePath: string, expectedSha256: string): Buffer {
  const contents = readFileSync(filePath);
  const sha256 = createHash('sha256').update(contents).digest('hex');
  if (sha256 !== expectedSha256) {
    throw new Error(`${filePath} has SHA-256 ${sha256}, expected ${expectedSha256}`);
  }
  return contents;
}

/** Returns the grey levels of one of Marble's climate maps. */
export function readClimateMap(inputDirectory: string, name: keyof typeof MAP_SHA256): Grid {
  const filePath = path.join(inputDirectory, 'usr/share/marble/data/maps/earth', name, `${name}.jpg`);
  const { width, height, data } = jpeg.decode(readVerifiedFile(filePath, MAP_SHA256[name]));
  return {
    rowCount: height,
    // Row 0 and column 0 hold a drawn border, so their neighbours stand in for them.
    getValue: (row, column) =>
      data.readUInt8((Math.max(row, 1) * width + Math.max(column, 1)) * RGBA_CHANNEL_COUNT),
  };
}

/** Returns ETOPO5 in metres above sea level. The file's rows start at 90 S and its columns at 0 E. */
export function readRelief(inputDirectory: string): Grid {
  const filePath = path.join(inputDirectory, 'usr/share/ferret-vis/data/etopo5.cdf');
  const elevationsM = new NetCDFReader(readVerifiedFile(filePath, RELIEF_SHA256)).getDataVariable('ROSE');
  return {
    rowCount: RELIEF_ROW_COUNT,
    getValue(row, column) {
      const fileColumn = (column + RELIEF_COLUMN_COUNT / 2) % RELIEF_COLUMN_COUNT;
      return Number(elevationsM[(RELIEF_ROW_COUNT - row) * RELIEF_COLUMN_COUNT + fileColumn]);
    },
  };
}
