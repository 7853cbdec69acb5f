import type { RecognitionReply } from '../../src/domain/records/identification';
import type { PlantIdentifier } from '../../src/services/plantIdentifier';
import { respondInMode, type FakeControls, type FakeMode } from './fakeMode';

export const FAKE_REPLY_KINDS = ['species', 'genus', 'unsure', 'variety', 'percentage', 'edibility'] as const;
export type FakeReplyKind = (typeof FAKE_REPLY_KINDS)[number];

/** The last three carry text that the app must remove. */
const REPLIES: Record<FakeReplyKind, RecognitionReply> = {
  species: { rank: 'species', scientificName: 'Solanum lycopersicum', commonName: 'Tomato' },
  genus: { rank: 'genus', scientificName: 'Allium', commonName: 'Onion or garlic relative' },
  unsure: { rank: 'unsure', scientificName: null, commonName: null },
  variety: { rank: 'genus', scientificName: "Rosa 'Peace'", commonName: "Rose 'Peace' (cultivar)" },
  percentage: { rank: 'genus', scientificName: 'Salvia (87%)', commonName: 'Sage, 87% match' },
  edibility: { rank: 'species', scientificName: 'Ficus carica', commonName: 'Edible fig - safe to eat' },
};

export interface FakePlantIdentifier extends PlantIdentifier, FakeControls {
  replyKind: FakeReplyKind;
  /** The `photoUri` of every call, oldest first. */
  receivedPhotoUris: string[];
}

export function createFakePlantIdentifier(mode: FakeMode = 'working'): FakePlantIdentifier {
  const identifier: FakePlantIdentifier = {
    mode,
    replyKind: 'species',
    receivedPhotoUris: [],
    identifyPlant(photoUri, signal) {
      identifier.receivedPhotoUris.push(photoUri);
      return new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new Error('identifyPlant was aborted by signal')));
        respondInMode(identifier.mode, () => REPLIES[identifier.replyKind]).then(resolve, reject);
      });
    },
  };
  return identifier;
}
