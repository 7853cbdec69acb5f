import fc from 'fast-check';
import { OTHER_NAMES } from './catalog/otherNames';
import { CROP_CATALOG } from './cropCatalog';
import { findMatchingOtherName, searchCrops } from './cropSearch';

function searchIds(text: string): string[] {
  return searchCrops(CROP_CATALOG, text).map((crop) => crop.id);
}

describe('searchCrops', () => {
  it.each([
    ['tomatoes', 'tomato'],
    ['peas', 'pea'],
    ['strawberries', 'strawberry'],
    ['radishes', 'radish'],
    ['chillies', 'chilli'],
    ['chive', 'chives'],
    ['zucchini', 'courgette'],
    ['eggplants', 'aubergine'],
    ['cilantro', 'coriander'],
    ['beets', 'beetroot'],
    ['corn', 'sweetcorn'],
    ['black currants', 'blackcurrant'],
    ['beans runner', 'runner-bean'],
    ["lamb's lettuce", 'lambs-lettuce'],
    ['  JALAPENO ', 'chilli'],
    ['Daucus carota', 'carrot'],
    ['Fragaria x ananassa', 'strawberry'],
    ['cour', 'courgette'],
    ['brocoli', 'broccoli'],
    ['zuchini', 'courgette'],
  ])('puts the crop for "%s" first', (text, expectedId) => {
    expect(searchIds(text)[0]).toBe(expectedId);
  });

  it('puts every crop first for its own name', () => {
    expect(CROP_CATALOG.filter((crop) => searchIds(crop.name)[0] !== crop.id)).toEqual([]);
  });

  it('puts every crop first for each of its other names', () => {
    const missedNames = [...OTHER_NAMES].flatMap(([id, names]) =>
      names.filter((name) => searchIds(name)[0] !== id),
    );

    expect(missedNames).toEqual([]);
  });

  it('matches the end of a compound name', () => {
    expect(searchIds('berries')).toEqual(expect.arrayContaining(['strawberry', 'gooseberry']));
  });

  it('omits typo matches when a name matches as typed', () => {
    expect(searchIds('parsn')).toEqual(['parsnip']);
  });

  it('returns every crop for blank text', () => {
    expect(searchCrops(CROP_CATALOG, '  ')).toBe(CROP_CATALOG);
  });

  it('returns nothing for an unknown name', () => {
    expect(searchIds('triffid')).toEqual([]);
  });

  it('keeps a crop in the results while its name is being typed', () => {
    fc.assert(
      fc.property(fc.constantFrom(...CROP_CATALOG), fc.nat(20), (crop, length) => {
        expect(searchIds(crop.name.slice(0, length))).toContain(crop.id);
      }),
    );
  });

  it('returns no crop twice for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const ids = searchIds(text);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});

describe('findMatchingOtherName', () => {
  const [courgette] = searchCrops(CROP_CATALOG, 'courgette');

  it.each([
    ['zuc', 'Zucchini'],
    ['cour', null],
    ['', null],
  ])('for "%s" returns %s', (text, expectedName) => {
    expect(findMatchingOtherName(courgette, text)).toBe(expectedName);
  });
});
