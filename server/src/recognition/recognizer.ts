import type { Classifier } from '../models/classifier.ts';
import { readClassTable, type ClassName } from '../models/classNames.ts';
import { loadInatClassifier } from '../models/inatClassifier.ts';
import { loadQuarryingClassifier, type OnnxApi } from '../models/quarryingClassifier.ts';
import { decideTaxon, type ModelOutput } from './decision.ts';
import { findEnglishName } from './englishNames.ts';
import { cropCenterSquare, decodePhoto } from './photo.ts';

export interface RecognitionReply {
  rank: 'species' | 'genus' | 'unsure';
  scientificName: string | null;
  commonName: string | null;
}

/** Resolves with null when `photoBytes` cannot be decoded. */
export type RecognizePhoto = (photoBytes: Uint8Array) => Promise<RecognitionReply | null>;

export interface LabeledClassifier extends Classifier {
  classNames: ClassName[];
}

export function createRecognizer(
  classifiers: LabeledClassifier[],
  inatEnglishNames: ReadonlyMap<string, string>,
): RecognizePhoto {
  return async (photoBytes) => {
    const photo = await decodePhoto(photoBytes);
    if (photo === null) {
      return null;
    }

    const outputs: ModelOutput[] = [];
    for (const { classNames, inputSidePx, classifyPixels } of classifiers) {
      const pixels = await cropCenterSquare(photo, inputSidePx);
      outputs.push({ classNames, probabilities: await classifyPixels(pixels) });
    }

    const decision = decideTaxon(outputs);
    return decision
      ? { ...decision, commonName: findEnglishName(decision.scientificName, inatEnglishNames) }
      : { rank: 'unsure', scientificName: null, commonName: null };
  };
}

export async function loadRecognizer(modelDirectory: string, onnx: OnnxApi): Promise<RecognizePhoto> {
  const { inatClasses, quarryingClasses, inatEnglishNames } = await readClassTable(modelDirectory);
  const classifiers = [
    { ...(await loadInatClassifier(modelDirectory)), classNames: inatClasses },
    { ...(await loadQuarryingClassifier(modelDirectory, onnx)), classNames: quarryingClasses },
  ];
  return createRecognizer(classifiers, inatEnglishNames);
}
