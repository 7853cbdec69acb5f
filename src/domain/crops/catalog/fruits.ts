import type { CatalogRow } from './catalogRow';

/** In order of popularity. `CatalogRow` defines the columns. */
// prettier-ignore
export const FRUIT_ROWS: readonly CatalogRow[] = [
// id                   name                 scientificName          habit         dtm germ wks pick light
  ['strawberry',        'Strawberry',        'Fragaria × ananassa',  'perennial',  75,   0,  0,  28, 'good'],
  ['raspberry',         'Raspberry',         'Rubus idaeus',         'perennial', 365,   0,  0,  42, 'good'],
  ['blueberry',         'Blueberry',         'Vaccinium corymbosum', 'perennial', 365,   0,  0,  42, 'good'],
  ['blackcurrant',      'Blackcurrant',      'Ribes nigrum',         'perennial', 365,   0,  0,  21, 'part'],
  ['blackberry',        'Blackberry',        'Rubus fruticosus',     'perennial', 365,   0,  0,  42, 'part'],
  ['gooseberry',        'Gooseberry',        'Ribes uva-crispa',     'perennial', 365,   0,  0,  28, 'part'],
  ['redcurrant',        'Redcurrant',        'Ribes rubrum',         'perennial', 365,   0,  0,  28, 'part'],
  ['melon',             'Melon',             'Cucumis melo',         'tender',     85,   7,  3,  21, 'full'],
  ['watermelon',        'Watermelon',        'Citrullus lanatus',    'tender',     90,   8,  4,  21, 'full'],
  ['grape',             'Grape',             'Vitis vinifera',       'perennial', 365,   0,  0,  28, 'full'],
  ['alpine-strawberry', 'Alpine strawberry', 'Fragaria vesca',       'perennial',  90,  21, 10,  90, 'shade'],
  ['loganberry',        'Loganberry',        'Rubus × loganobaccus', 'perennial', 365,   0,  0,  35, 'good'],
  ['cape-gooseberry',   'Cape gooseberry',   'Physalis peruviana',   'tender',     90,  14,  8,  30, 'full'],
];
