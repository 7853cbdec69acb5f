import type { CatalogRow } from './catalogRow';

/** In order of popularity. `CatalogRow` defines the columns. */
// prettier-ignore
export const FLOWER_ROWS: readonly CatalogRow[] = [
// id                name              scientificName            habit            dtm germ wks pick light
  ['sunflower',      'Sunflower',      'Helianthus annuus',      'tender',        75,   8,  0,  21, 'full'],
  ['sweet-pea',      'Sweet pea',      'Lathyrus odoratus',      'hardy',         65,  14,  6,  56, 'good'],
  ['dahlia',         'Dahlia',         'Dahlia pinnata',         'tender',        75,   0,  4,  45, 'full'],
  ['cosmos',         'Cosmos',         'Cosmos bipinnatus',      'tender',        60,   7,  4,  56, 'full'],
  ['zinnia',         'Zinnia',         'Zinnia elegans',         'tender',        60,   6,  4,  56, 'full'],
  ['marigold',       'Marigold',       'Tagetes patula',         'tender',        45,   6,  6,  60, 'good'],
  ['nasturtium',     'Nasturtium',     'Tropaeolum majus',       'coolTender',    55,  10,  0,  56, 'part'],
  ['calendula',      'Calendula',      'Calendula officinalis',  'hardy',         55,  10,  0,  56, 'good'],
  ['tulip',          'Tulip',          'Tulipa gesneriana',      'overwintered',  10,   0,  0,  21, 'part'],
  ['cornflower',     'Cornflower',     'Centaurea cyanus',       'hardy',         70,  10,  0,  42, 'good'],
  ['snapdragon',     'Snapdragon',     'Antirrhinum majus',      'hardy',         65,  12,  9,  56, 'good'],
  ['poppy',          'Poppy',          'Papaver rhoeas',         'hardy',         75,  14,  0,  28, 'good'],
  ['larkspur',       'Larkspur',       'Consolida ajacis',       'hardy',         90,  21,  0,  28, 'good'],
  ['love-in-a-mist', 'Love-in-a-mist', 'Nigella damascena',      'hardy',         70,  14,  0,  28, 'good'],
  ['rudbeckia',      'Rudbeckia',      'Rudbeckia hirta',        'tender',        70,  10,  7,  45, 'good'],
  ['gladiolus',      'Gladiolus',      'Gladiolus × hortulanus', 'tender',        85,   0,  0,  21, 'full'],
  ['echinacea',      'Echinacea',      'Echinacea purpurea',     'perennial',    120,  14,  8,  56, 'good'],
];
