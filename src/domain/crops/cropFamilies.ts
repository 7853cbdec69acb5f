import { foldText } from '../text/foldText';

/** APG IV names, so that beet and spinach are Amaranthaceae and the onions Amaryllidaceae. */
const GENERA_BY_FAMILY = {
  Amaranthaceae: ['amaranthus', 'atriplex', 'beta', 'chenopodium', 'spinacia'],
  Amaryllidaceae: ['allium', 'narcissus'],
  Apiaceae: [
    'anethum',
    'anthriscus',
    'apium',
    'coriandrum',
    'daucus',
    'foeniculum',
    'levisticum',
    'pastinaca',
    'petroselinum',
  ],
  Asparagaceae: ['asparagus'],
  Asteraceae: [
    'artemisia',
    'calendula',
    'centaurea',
    'cichorium',
    'cosmos',
    'cynara',
    'dahlia',
    'echinacea',
    'helianthus',
    'lactuca',
    'matricaria',
    'rudbeckia',
    'tagetes',
    'tragopogon',
    'zinnia',
  ],
  Boraginaceae: ['borago', 'symphytum'],
  Brassicaceae: ['armoracia', 'barbarea', 'brassica', 'eruca', 'lepidium', 'nasturtium', 'raphanus'],
  Caprifoliaceae: ['scabiosa', 'valerianella'],
  Convolvulaceae: ['ipomoea'],
  Cucurbitaceae: ['citrullus', 'cucumis', 'cucurbita', 'lagenaria', 'melothria', 'momordica'],
  Ericaceae: ['vaccinium'],
  Fabaceae: ['arachis', 'cicer', 'glycine', 'lathyrus', 'lens', 'phaseolus', 'pisum', 'vicia', 'vigna'],
  Grossulariaceae: ['ribes'],
  Iridaceae: ['crocus', 'gladiolus', 'iris'],
  Lamiaceae: ['lavandula', 'melissa', 'mentha', 'ocimum', 'origanum', 'rosmarinus', 'salvia', 'thymus'],
  Lauraceae: ['laurus'],
  Liliaceae: ['lilium', 'tulipa'],
  Malvaceae: ['abelmoschus', 'alcea', 'hibiscus'],
  Papaveraceae: ['eschscholzia', 'papaver'],
  Plantaginaceae: ['antirrhinum', 'digitalis'],
  Poaceae: ['cymbopogon', 'zea'],
  Polygonaceae: ['fagopyrum', 'rheum', 'rumex'],
  Ranunculaceae: ['anemone', 'consolida', 'delphinium', 'nigella', 'ranunculus'],
  Rosaceae: ['fragaria', 'malus', 'prunus', 'pyrus', 'rosa', 'rubus'],
  Solanaceae: ['capsicum', 'nicotiana', 'petunia', 'physalis', 'solanum'],
  Tropaeolaceae: ['tropaeolum'],
  Vitaceae: ['vitis'],
};

type CropFamily = keyof typeof GENERA_BY_FAMILY;

export const CROP_FAMILIES = Object.keys(GENERA_BY_FAMILY) as CropFamily[];

export function isCropFamily(family: string | null): family is CropFamily {
  return CROP_FAMILIES.some((knownFamily) => knownFamily === family);
}

/** Returns the family of the genus that starts `scientificName`, or null for an unknown genus. */
export function findFamily(scientificName: string): CropFamily | null {
  const [genus] = foldText(scientificName).split(' ');
  return CROP_FAMILIES.find((family) => GENERA_BY_FAMILY[family].includes(genus)) ?? null;
}
