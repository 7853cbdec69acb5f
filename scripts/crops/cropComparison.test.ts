import { compareCrop } from './cropComparison';
import { parsePublishedCrops } from './publishedRanges';

const HEADER =
  'name,family,dtm_min,dtm_max,germ_days_min,germ_days_max,weeks_indoors_min,weeks_indoors_max,frost_tender';

function listDifferences(row: string) {
  return parsePublishedCrops(`${HEADER}\n${row}`)
    .flatMap(compareCrop)
    .filter(({ isInRange }) => !isInRange);
}

describe('compareCrop', () => {
  it('reports a value outside the published range', () => {
    expect(listDifferences('Tomato,Solanaceae,50,60,,,,,true')).toMatchObject([
      { field: 'defaultDtm', deliberateReason: undefined },
    ]);
  });

  it('accepts a former family name', () => {
    expect(listDifferences('Garlic,Alliaceae,,,,,,,')).toEqual([]);
  });

  it('rejects a crop that the catalogue lacks', () => {
    expect(() => listDifferences('Triffid,,,,,,,,')).toThrow('Triffid');
  });

  it('names the line and column of a cell that is not a number', () => {
    expect(() => listDifferences('Tomato,,soon,90,,,,,')).toThrow('Line 2, column dtm_min');
  });
});
