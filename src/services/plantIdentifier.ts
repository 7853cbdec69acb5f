import type { RecognitionReply } from '../domain/records/identification';
import type { ServiceResult } from './serviceResult';

export interface PlantIdentifier {
  /** Resolves with the unfiltered reply. Aborting `signal` cancels the upload and rejects. */
  identifyPlant(photoUri: string, signal?: AbortSignal): Promise<ServiceResult<RecognitionReply>>;
}
