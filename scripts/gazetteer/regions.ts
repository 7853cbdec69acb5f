import { groupBy } from '../../src/domain/records/collections';
import { splitPlaceWords } from '../../src/domain/places/placeKey';
import { escapeText, type GazetteerHeader } from '../../src/services/bundled/gazetteerFormat';
import {
  COUNCILS_BY_COUNTY,
  COUNTRY_ALIASES,
  COUNTY_ABBREVIATIONS,
  COUNTY_COUNTRY_CODES,
  REGION_ALIASES,
} from './aliases';
import { readDivisionNames, type Town } from './geoNames';

const DIVISION_TITLE = /^(?:(?:.* )?(?:Borough|City|County|District|State) of|Sir) (?:the )?/;
/** Replacements for ICU's names, which are written for sorted menus. */
const COUNTRY_NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Congo',
  HK: 'Hong Kong',
  MO: 'Macao',
};
const TITLE_WORDS = new Set(['county', 'departement', 'province', 'provincia', 'region']);

function buildKeywords(texts: (string | undefined)[]): string {
  const words = texts.flatMap((text) => splitPlaceWords(text ?? '')).filter((word) => !TITLE_WORDS.has(word));
  return escapeText([...new Set(words)].join(' '));
}

function getCountryName(countryCode: string, locale: string): string {
  return new Intl.DisplayNames([locale, 'en-GB'], { type: 'region' }).of(countryCode) ?? countryCode;
}

export function getCountryLocale(countryCode: string): Intl.Locale {
  return new Intl.Locale(`und-${countryCode}`).maximize();
}

export function buildCountries(towns: Town[]): GazetteerHeader['countries'] {
  const countryCodes = [...new Set(towns.map((town) => town.countryCode))].sort();
  return Object.fromEntries(
    countryCodes.map((code) => {
      const name = COUNTRY_NAMES[code] ?? getCountryName(code, 'en-GB');
      const localName = getCountryName(code, getCountryLocale(code).language);
      const keywords = buildKeywords([name, localName, code, COUNTRY_ALIASES[code]]);
      return [code, { name: escapeText(name), keywords }];
    }),
  );
}

function listBritishCountyAliases(council: string): string[] {
  const county =
    Object.keys(COUNCILS_BY_COUNTY).find((name) => COUNCILS_BY_COUNTY[name].includes(council)) ?? council;
  const abbreviatedNames = Object.keys(COUNTY_ABBREVIATIONS).filter((name) => county.includes(name));
  return [county, ...abbreviatedNames.map((name) => COUNTY_ABBREVIATIONS[name])];
}

/** Returns each town's region row. The label names the county where the region has two towns of that name. */
export function buildRegionRows(towns: Town[]): string[] {
  const admin1Names = readDivisionNames('admin1');
  const admin2Names = readDivisionNames('admin2');
  const getHomonymKey = (town: Town) => `${town.countryCode}.${town.admin1Code}.${town.name}`;
  const homonyms = groupBy(towns, getHomonymKey);

  return towns.map((town) => {
    const { countryCode, admin1Code, admin2Code } = town;
    const region = admin1Names.get(`${countryCode}.${admin1Code}`) ?? '';
    const county = admin2Names.get(`${countryCode}.${admin1Code}.${admin2Code}`)?.replace(DIVISION_TITLE, '');
    const isAmbiguous = (homonyms.get(getHomonymKey(town))?.length ?? 0) > 1;
    const isCountySearchable = isAmbiguous || COUNTY_COUNTRY_CODES.has(countryCode);

    const label = [isAmbiguous && county, region.replace(DIVISION_TITLE, '')].filter(Boolean).join(', ');
    const keywords = buildKeywords([
      region,
      /^[A-Z]{2,3}$/.test(admin1Code) ? admin1Code : undefined,
      REGION_ALIASES[countryCode]?.[region],
      isCountySearchable ? county : undefined,
      ...(countryCode === 'GB' && county ? listBritishCountyAliases(county) : []),
    ]);
    return `${countryCode}\t${escapeText(label)}\t${keywords}\n`;
  });
}
