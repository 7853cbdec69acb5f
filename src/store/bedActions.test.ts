import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildObstacle, buildPlanting, buildTask } from '../../test/recordBuilders';
import type { BedDraft } from '../domain/beds/bedDraft';
import { deleteBed, saveBed } from './bedActions';

const draft: BedDraft = {
  id: 'bed',
  name: 'East bed',
  facingDeg: 90,
  widthM: 2.4,
  lengthM: 1.2,
  obstacles: [],
};

describe('saveBed', () => {
  it('stores the light of the bed with its obstacles', async () => {
    const context = await createTestContext();

    await saveBed(context, { ...draft, obstacles: [buildObstacle()] });

    expect(context.store.getState().records.beds[0].monthlyEffHours[5]).toBeCloseTo(6.11, 1);
  });

  it('replaces the obstacles of an edited bed and keeps its plantings', async () => {
    const records = { beds: [buildBed()], obstacles: [buildObstacle()], plantings: [buildPlanting()] };
    const context = await createTestContext({ records });

    await saveBed(context, { ...draft, obstacles: [buildObstacle({ type: 'tree' })] });

    expect(context.store.getState().records).toMatchObject({
      beds: [{ name: 'East bed' }],
      obstacles: [{ type: 'tree' }],
      plantings: records.plantings,
    });
  });

  it('refuses a 51st obstacle', async () => {
    const obstacles = Array.from({ length: 51 }, () => buildObstacle());

    await expect(saveBed(await createTestContext(), { ...draft, obstacles })).rejects.toThrow('at most 50');
  });

  it('refuses a 501st bed and still edits an existing one', async () => {
    const beds = Array.from({ length: 500 }, (_, index) => buildBed({ id: `bed-${index}` }));
    const context = await createTestContext({ records: { beds } });

    await expect(saveBed(context, draft)).rejects.toThrow('maximum of 500');
    await expect(saveBed(context, { ...draft, id: 'bed-7' })).resolves.toBeDefined();
  });
});

describe('deleteBed', () => {
  it('deletes the obstacles, plantings and tasks of the bed', async () => {
    const context = await createTestContext({
      records: {
        beds: [buildBed()],
        obstacles: [buildObstacle()],
        plantings: [buildPlanting()],
        tasks: [buildTask()],
      },
    });

    await deleteBed(context, 'bed');

    expect(context.store.getState().records).toMatchObject({
      beds: [],
      obstacles: [],
      plantings: [],
      tasks: [],
    });
  });
});
