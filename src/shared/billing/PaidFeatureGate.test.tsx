import { screen } from '@testing-library/react-native';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { AppText } from '../ui/AppText';
import { PaidFeatureGate } from './PaidFeatureGate';

const gatedTool = (
  <PaidFeatureGate feature="fitCheck">
    <AppText>The tool</AppText>
  </PaidFeatureGate>
);

it('renders its children on the paid tier', async () => {
  await renderComponent(gatedTool, { settings: { isPro: true } });

  expect(screen.getByText('The tool')).toBeOnTheScreen();
});

it('shows the paywall in place of its children when isPro is false', async () => {
  await renderComponent(gatedTool);

  expect(screen.getByRole('heading', { name: 'Fit check is part of Pro' })).toBeOnTheScreen();
  expect(screen.queryByText('The tool')).toBeNull();
});

it('renders its children as soon as a purchase completes', async () => {
  await renderComponent(gatedTool);

  await pressButton('Start free trial');

  expect(await screen.findByText('The tool')).toBeOnTheScreen();
});
