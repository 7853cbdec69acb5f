import { readFile } from 'node:fs/promises';
import nameOverrides from '../../data/nameOverrides.json' with { type: 'json' };
import { getModelFilePath, MODEL_FILES, type ModelFile } from './modelFiles.ts';

/** "Genus epithet" or "Genus". Null for the background class, fungi and taxa above genus. */
export type ClassName = string | null;

export interface ClassTable {
  inatClasses: ClassName[];
  quarryingClasses: ClassName[];
  /** The English names in the inat labels, by class name. */
  inatEnglishNames: Map<string, string>;
}

type QuarryingTaxa = {
  species_taxons: Record<string, { chinese_name: string; latin_name: string }>;
  genus_taxons: Record<string, { latin_name: string }>;
};

const GENUS_SYNONYMS: Record<string, string | undefined> = nameOverrides.genusSynonyms;
const SPECIES_SYNONYMS: Record<string, string | undefined> = nameOverrides.speciesSynonyms;
const QUARRYING_INDEX_NAMES: Record<number, string | undefined> = nameOverrides.quarryingIndexNames;

const HYBRID_SIGN = /×|\bx\b/g;
const GENUS_AND_EPITHET = /^([A-Z][a-z]+)(?: +(?!(?:spp?|cv|var)\b)([a-z][a-z-]+))?/;
const RANK_ABOVE_GENUS = /(aceae|oideae)$/;
const INAT_LABEL = /^\d+ ([^(]+)(?:\((.*)\))?$/;

export function getGenus(scientificName: string): string {
  return scientificName.split(' ')[0];
}

/** Drops the cultivar, rank and hybrid sign, and applies the synonyms. Two species joined by "&" give their genus. */
export function normalizeClassName(latinName: string): ClassName {
  const [, genus, epithet] = GENUS_AND_EPITHET.exec(latinName.replace(HYBRID_SIGN, ' ').trim()) ?? [];
  const isCombined = latinName.includes('&');
  if (!genus || RANK_ABOVE_GENUS.test(genus) || (isCombined && !epithet)) {
    return null;
  }
  const acceptedGenus = GENUS_SYNONYMS[genus] ?? genus;
  if (!epithet || isCombined) {
    return acceptedGenus;
  }
  return SPECIES_SYNONYMS[`${genus} ${epithet}`] ?? `${acceptedGenus} ${epithet}`;
}

function splitLines(text: string): string[] {
  return text.trim().split(/\r?\n/);
}

/** The inat labels hold Python escapes, such as `\xd7` and `\u0101`, as plain text. */
function decodeEscapes(text: string): string {
  return text.replace(/\\(x[\da-f]{2}|u[\da-f]{4})/g, (escape) =>
    String.fromCharCode(parseInt(escape.slice(2), 16)),
  );
}

/** Each line is `index Latin name (English name)`. */
export function parseInatLabels(text: string): Pick<ClassTable, 'inatClasses' | 'inatEnglishNames'> {
  const inatEnglishNames = new Map<string, string>();
  const inatClasses = splitLines(decodeEscapes(text)).map((line) => {
    const [, latinName = '', englishName] = INAT_LABEL.exec(line) ?? [];
    const className = normalizeClassName(latinName);
    // The English name of a subspecies would claim more than the species answer does.
    const isSubspecies = latinName.replace(HYBRID_SIGN, ' ').trim().split(/ +/).length > 2;
    if (className && englishName && !isSubspecies) {
      inatEnglishNames.set(className, englishName);
    }
    return className;
  });
  return { inatClasses, inatEnglishNames };
}

function getLastSegment(chineseName: string): string {
  return chineseName.slice(chineseName.lastIndexOf('_') + 1);
}

/** Each line is `index,family_genus_species in Chinese,Latin name or empty`; `taxa` fills the empty names. */
export function parseQuarryingLabels(text: string, taxa: QuarryingTaxa): ClassName[] {
  const namePairs = [
    ...Object.entries(taxa.genus_taxons).map(
      ([chineseName, taxon]) => [chineseName, taxon.latin_name] as const,
    ),
    ...Object.values(taxa.species_taxons).map((taxon) => [taxon.chinese_name, taxon.latin_name] as const),
  ];
  const latinNamesByFullName = new Map(namePairs);
  const latinNamesByLastSegment = new Map(
    namePairs.map(([chineseName, latin]) => [getLastSegment(chineseName), latin]),
  );

  return splitLines(text).map((line, index) => {
    const [, chineseName, ownLatinName] = line.split(',');
    const latinName =
      QUARRYING_INDEX_NAMES[index] ||
      latinNamesByFullName.get(chineseName) ||
      ownLatinName ||
      latinNamesByLastSegment.get(getLastSegment(chineseName));
    return normalizeClassName(latinName ?? '');
  });
}

export async function readClassTable(modelDirectory: string): Promise<ClassTable> {
  const readText = (file: ModelFile) => readFile(getModelFilePath(modelDirectory, file), 'utf8');
  const quarryingTaxa: QuarryingTaxa = JSON.parse(await readText(MODEL_FILES.quarryingTaxa));
  return {
    ...parseInatLabels(await readText(MODEL_FILES.inatLabels)),
    quarryingClasses: parseQuarryingLabels(await readText(MODEL_FILES.quarryingLabels), quarryingTaxa),
  };
}
