import type { settings } from '../../i18n/en/settings';

export interface Credit {
  /** The key of its description. Names of works and licences are not translated. */
  key: keyof typeof settings.credits.uses;
  name: string;
  license: { name: string; url: string };
}

interface CreditGroup {
  key: keyof typeof settings.credits.groups;
  credits: Credit[];
}

const LICENSES = {
  apache: { name: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
  bsd: { name: 'BSD 3-Clause', url: 'https://opensource.org/license/bsd-3-clause' },
  cc0: { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
  ccBy: { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  ccBySa: { name: 'CC BY-SA 3.0', url: 'https://creativecommons.org/licenses/by-sa/3.0/' },
  ferret: { name: 'Ferret licence', url: 'https://github.com/NOAA-PMEL/Ferret' },
  odbl: { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
  unicode: { name: 'Unicode licence', url: 'https://www.unicode.org/license.txt' },
};

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    key: 'places',
    credits: [
      { key: 'geoNames', name: 'GeoNames', license: LICENSES.ccBy },
      { key: 'cldr', name: 'Unicode CLDR', license: LICENSES.unicode },
      { key: 'tzLookup', name: 'tz-lookup', license: LICENSES.cc0 },
      { key: 'timeZoneBoundaries', name: 'timezone-boundary-builder', license: LICENSES.odbl },
    ],
  },
  {
    key: 'climate',
    credits: [
      { key: 'marble', name: 'KDE Marble', license: LICENSES.ccBySa },
      { key: 'etopo', name: 'ETOPO5', license: LICENSES.ferret },
    ],
  },
  {
    key: 'artwork',
    credits: [
      { key: 'noto', name: 'Noto Emoji', license: LICENSES.apache },
      { key: 'icons', name: 'Material Design Icons', license: LICENSES.apache },
    ],
  },
  {
    key: 'recognition',
    credits: [
      { key: 'iNaturalist', name: 'iNaturalist plant classifier', license: LICENSES.apache },
      { key: 'quarrying', name: 'quarrying-plant-id', license: LICENSES.bsd },
    ],
  },
];
