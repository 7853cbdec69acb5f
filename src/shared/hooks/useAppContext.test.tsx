import { act, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { renderApp, renderComponent } from '../../../test/renderApp';
import { EMPTY_RECORDS } from '../../domain/records/records';
import { AppText } from '../ui/AppText';
import { useAppContext, useAppState } from './useAppContext';

function Today({ label }) {
  return <AppText>{`${label} ${useAppState((state) => state.today)}`}</AppText>;
}

describe('useAppState', () => {
  it('renders a change that happens before it subscribes', async () => {
    function EarlyWriter() {
      const { store } = useAppContext();
      useLayoutEffect(() => store.setState({ today: '2030-01-01' }), [store]);
      return <Today label="Visible" />;
    }

    await renderComponent(<EarlyWriter />);

    expect(screen.getByText('Visible 2030-01-01')).toBeOnTheScreen();
  });

  it('does not render when the selection is unchanged', async () => {
    const onRender = jest.fn();
    function Subscriber() {
      onRender(useAppState((state) => state.today));
      return null;
    }
    const { store } = await renderComponent(<Subscriber />);
    onRender.mockClear();

    await act(async () => store.setState({ reminderPermission: 'denied' }));

    expect(onRender).not.toHaveBeenCalled();
  });

  it('returns to onboarding when the garden that a page requires is deleted', async () => {
    const { store } = await renderApp();

    await act(async () => store.setState({ records: EMPTY_RECORDS }));

    expect(screen.getByRole('button', { name: 'Find my garden' })).toBeOnTheScreen();
  });
});
