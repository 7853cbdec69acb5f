import { createFakeClimateSource } from '../../dev/fakes/fakeClimateSource';
import type { FakeMode } from '../../dev/fakes/fakeMode';
import { createTestContext } from '../../test/createTestContext';
import { buildGarden } from '../../test/recordBuilders';
import { fetchClimate } from './climateActions';
import { commitChanges } from './commitChanges';

function createContextWithoutClimate(mode: FakeMode) {
  return createTestContext({
    records: { gardens: [buildGarden({ climateFetchedAt: null })], climateSummaries: [] },
    services: { climateSource: createFakeClimateSource(mode) },
  });
}

describe('fetchClimate', () => {
  it('stores one summary and the time, however often it runs', async () => {
    const context = await createContextWithoutClimate('working');

    await Promise.all([fetchClimate(context), fetchClimate(context)]);

    expect(context.store.getState().records).toMatchObject({
      climateSummaries: [{ frostPattern: 'regular', yearsUsed: 30 }],
      gardens: [{ climateFetchedAt: context.services.clock.getNow().toISOString() }],
    });
  });

  it.each(['unreachable', 'refusing'] as const)('stores nothing when the source is %s', async (mode) => {
    const context = await createContextWithoutClimate(mode);
    const { records } = context.store.getState();

    expect((await fetchClimate(context)).isOk).toBe(false);
    expect(context.store.getState().records).toBe(records);
  });

  it('discards the reply when the garden moved during the request', async () => {
    const context = await createContextWithoutClimate('working');

    const pendingFetch = fetchClimate(context);
    await commitChanges(context, () => ({ saved: { gardens: [buildGarden({ lat: -35.3 })] } }));
    await pendingFetch;

    expect(context.store.getState().records.climateSummaries).toEqual([]);
  });
});
