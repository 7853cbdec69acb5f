import type { CatalogRow } from './catalogRow';

/** In order of popularity. `CatalogRow` defines the columns. */
// prettier-ignore
export const HERB_ROWS: readonly CatalogRow[] = [
// id             name           scientificName            habit         dtm germ wks pick light
  ['basil',       'Basil',       'Ocimum basilicum',       'tender',     40,   7,  6,  60, 'full'],
  ['parsley',     'Parsley',     'Petroselinum crispum',   'hardy',      75,  17,  0,   0, 'part'],
  ['mint',        'Mint',        'Mentha spicata',         'perennial',  45,   0,  0, 120, 'shade'],
  ['coriander',   'Coriander',   'Coriandrum sativum',     'hardy',      55,  12,  0,  21, 'part'],
  ['chives',      'Chives',      'Allium schoenoprasum',   'perennial',  90,  12,  0, 120, 'part'],
  ['rosemary',    'Rosemary',    'Salvia rosmarinus',      'perennial',  80,   0,  0, 150, 'full'],
  ['thyme',       'Thyme',       'Thymus vulgaris',        'perennial',  70,  18,  8, 120, 'full'],
  ['sage',        'Sage',        'Salvia officinalis',     'perennial',  75,  14,  8, 120, 'good'],
  ['dill',        'Dill',        'Anethum graveolens',     'hardy',      50,  12,  0,  28, 'good'],
  ['oregano',     'Oregano',     'Origanum vulgare',       'perennial',  60,  10,  8, 100, 'good'],
  ['lavender',    'Lavender',    'Lavandula angustifolia', 'perennial', 100,  21, 10,  42, 'full'],
  ['tarragon',    'Tarragon',    'Artemisia dracunculus',  'perennial',  60,   0,  0,  90, 'good'],
  ['lemon-balm',  'Lemon balm',  'Melissa officinalis',    'perennial',  60,  14,  6, 100, 'shade'],
  ['marjoram',    'Marjoram',    'Origanum majorana',      'tender',     55,  10,  6,  60, 'good'],
  ['chamomile',   'Chamomile',   'Matricaria chamomilla',  'hardy',      65,  10,  0,  42, 'good'],
  ['herb-fennel', 'Herb fennel', 'Foeniculum vulgare',     'perennial',  65,  12,  0,  90, 'good'],
  ['sorrel',      'Sorrel',      'Rumex acetosa',          'perennial',  60,  10,  0, 120, 'shade'],
  ['chervil',     'Chervil',     'Anthriscus cerefolium',  'hardy',      55,  12,  0,  28, 'shade'],
  ['borage',      'Borage',      'Borago officinalis',     'hardy',      55,   8,  0,  56, 'good'],
  ['lovage',      'Lovage',      'Levisticum officinale',  'perennial',  85,  14,  6, 100, 'part'],
  ['lemongrass',  'Lemongrass',  'Cymbopogon citratus',    'tender',     90,  14, 10,  30, 'full'],
  ['bay',         'Bay',         'Laurus nobilis',         'perennial', 120,   0,  0, 180, 'part'],
];
