import { buildDraft } from '../../test/createPlantingContext';
import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildJournalEntry, buildPlanting } from '../../test/recordBuilders';
import { createCropDraft } from '../domain/crops/customCrop';
import { deleteCustomCrop, saveCustomCrop } from './cropActions';
import { selectCropsById, selectCustomCrops } from './cropSelectors';
import { loadStoredState } from './loadActions';
import { createPlantings } from './plantingActions';

const DRAFT = createCropDraft({ name: 'Cucamelon', scientificName: 'Melothria scabra' });
const CROP = { ...DRAFT, id: 'cucamelon' };

describe('saveCustomCrop', () => {
  it('stores a new crop beside the catalogue', async () => {
    const context = await createTestContext();

    const { crop } = await saveCustomCrop(context, DRAFT);
    await loadStoredState(context);

    expect(selectCropsById(context.store.getState()).get(crop.id)).toMatchObject({
      name: 'Cucamelon',
      family: 'Cucurbitaceae',
    });
  });

  it('replaces the crop with the same id', async () => {
    const context = await createTestContext({ records: { customCrops: [CROP] } });

    await saveCustomCrop(context, { ...CROP, defaultDtm: 65 });

    expect(selectCustomCrops(context.store.getState())).toEqual([{ ...CROP, defaultDtm: 65 }]);
  });

  it('rejects a value outside its range', async () => {
    await expect(saveCustomCrop(await createTestContext(), { ...DRAFT, defaultDtm: 0 })).rejects.toThrow(
      'defaultDtm',
    );
  });

  it.each([
    ['keeps tasks in place when only a default figure changes', { defaultDtm: 50 }, false],
    ['moves tasks when the lifecycle changes', { lifecycle: 'overwintered' }, true],
  ] as const)('%s', async (_title, changes, isMoveExpected) => {
    const context = await createTestContext({ records: { beds: [buildBed()], customCrops: [CROP] } });
    await createPlantings(context, [buildDraft(context, CROP.id)]);

    const { movedTaskCount } = await saveCustomCrop(context, { ...CROP, ...changes });

    expect(movedTaskCount > 0).toBe(isMoveExpected);
  });
});

describe('deleteCustomCrop', () => {
  it('deletes an unused crop', async () => {
    const context = await createTestContext({ records: { customCrops: [CROP] } });

    await deleteCustomCrop(context, CROP);

    expect(selectCustomCrops(context.store.getState())).toEqual([]);
  });

  it.each([
    ['planting', { beds: [buildBed()], plantings: [buildPlanting({ cropId: CROP.id })] }],
    ['seed lot', { seedLots: [{ id: 'lot', cropId: CROP.id, label: '2026', sown: 10, germinated: 8 }] }],
    ['journal entry', { journalEntries: [buildJournalEntry({ cropId: CROP.id })] }],
  ])('rejects a crop that a %s references', async (_recordType, records) => {
    const context = await createTestContext({ records: { customCrops: [CROP], ...records } });

    await expect(deleteCustomCrop(context, CROP)).rejects.toThrow('is referenced');
  });
});
