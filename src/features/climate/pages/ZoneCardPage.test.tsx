import { screen } from '@testing-library/react-native';
import { FROST_FREE, SOUTHERN_FROST } from '../../../../test/climateSummaries';
import type { TestOptions } from '../../../../test/createTestContext';
import { buildBed, buildClimateSummary, buildGarden } from '../../../../test/recordBuilders';
import { pressButton, renderPage } from '../../../../test/renderApp';

function renderZoneCard(options?: TestOptions) {
  return renderPage('ZoneCard', undefined, options);
}

function expectTexts(...texts: string[]) {
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
}

it('gives four separate answers and the limits of a zone', async () => {
  const shadedBed = buildBed({ id: 'shaded-bed', monthlyEffHours: Array(12).fill(2.5) });
  await renderZoneCard({ records: { beds: [buildBed(), shadedBed] } });

  expectTexts(
    '−7 °C',
    '3 days',
    'a year above 30 °C',
    '188 days',
    '2.5–9.9 h',
    'What a zone doesn’t tell you',
  );
});

it('shows Fahrenheit in imperial units', async () => {
  await renderZoneCard({
    records: { climateSummaries: [buildClimateSummary({ winterMinC: -28 })] },
    settings: { units: 'imperial' },
  });

  expectTexts('−18 °F', 'a year above 86 °F');
  expect(screen.getByLabelText(/July is warmest, averaging 64 °F with nights of 55 °F/)).toBeOnTheScreen();
});

it("gives a southern garden a positive season and December's light", async () => {
  await renderZoneCard({
    records: {
      gardens: [buildGarden({ lat: -35.3 })],
      climateSummaries: [buildClimateSummary(SOUTHERN_FROST)],
      beds: [buildBed()],
    },
  });

  expectTexts('203 days', 'effective sun in December in your one bed');
});

it('gives an all-year season where frost is rare', async () => {
  await renderZoneCard({ records: { climateSummaries: [buildClimateSummary(FROST_FREE)] } });

  expectTexts('All year', 'Frost is rare here');
});

it('shows no figure until the climate is fetched', async () => {
  await renderZoneCard({ records: { climateSummaries: [] } });
  expect(screen.queryByText('Winter minimum')).toBeNull();

  await pressButton('Fetch climate data');

  expectTexts('Winter minimum');
});
