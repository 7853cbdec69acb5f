import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildPlanting } from '../../test/recordBuilders';
import { deleteSeedLot, saveSeedLot } from './seedLotActions';

const seedLot = { id: 'lot', cropId: 'tomato', label: 'Sungold', sown: 20, germinated: 15 };
const planting = buildPlanting({ seedLotId: 'lot' });

async function createSeedLotContext() {
  const context = await createTestContext({
    records: { beds: [buildBed()], seedLots: [seedLot], plantings: [planting] },
  });
  return { context, getRecords: () => context.store.getState().records };
}

it('rejects germinated above sown and keeps the stored lot', async () => {
  const { context, getRecords } = await createSeedLotContext();

  await expect(saveSeedLot(context, { ...seedLot, germinated: 21 })).rejects.toThrow(RangeError);

  expect(getRecords().seedLots).toEqual([seedLot]);
});

it('keeps plantings linked when the counts change', async () => {
  const { context, getRecords } = await createSeedLotContext();

  await saveSeedLot(context, { ...seedLot, germinated: 20 });

  expect(getRecords()).toMatchObject({ seedLots: [{ germinated: 20 }], plantings: [planting] });
});

it('unlinks plantings when the crop changes', async () => {
  const { context, getRecords } = await createSeedLotContext();

  await saveSeedLot(context, { ...seedLot, cropId: 'pea' });

  expect(getRecords().plantings).toEqual([{ ...planting, seedLotId: null }]);
});

it('unlinks plantings on delete, and links them again on undo', async () => {
  const { context, getRecords } = await createSeedLotContext();

  const commit = await deleteSeedLot(context, seedLot);
  expect(getRecords()).toMatchObject({ seedLots: [], plantings: [{ seedLotId: null }] });

  await commit.undoChanges();
  expect(getRecords()).toMatchObject({ seedLots: [seedLot], plantings: [planting] });
});
