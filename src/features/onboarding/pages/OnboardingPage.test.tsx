import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { EMPTY_RECORDS } from '../../../domain/records/records';

describe('OnboardingPage', () => {
  it('leads from the welcome through a town to the Garden tab', async () => {
    await renderApp({ records: EMPTY_RECORDS });

    await pressButton('Find my garden');
    await fillField('Town or city', 'leeds');
    await pressButton('Leeds, England, United Kingdom');
    await pressButton('Start my garden');

    expect(await screen.findByRole('tab', { name: 'Garden' })).toBeSelected();
  });
});
