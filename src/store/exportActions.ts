import { generateCsvChunks } from '../domain/export/recordCsv';
import { countRecords } from '../domain/records/records';
import type { ProgressListener } from '../services/archiver';
import type { AppContext } from './appContext';
import { selectCropsById } from './cropSelectors';
import { createTransferDirectory } from './transferFiles';

export async function exportCsv(context: AppContext, onProgress: ProgressListener): Promise<void> {
  const { fileStorage, fileSharer } = context.services;
  const state = context.store.getState();
  const path = `${await createTransferDirectory(context)}/sowlight-${state.today}.csv`;
  const totalCount = countRecords(state.records);

  let writtenCount = 0;
  await fileStorage.writeTextFile(path, '');
  for (const chunk of generateCsvChunks(state.records, selectCropsById(state))) {
    await fileStorage.appendTextFile(path, chunk.text);
    writtenCount += chunk.recordCount;
    onProgress(writtenCount / totalCount);
  }
  await fileSharer.shareFile({ path, mimeType: 'text/csv' });
}
