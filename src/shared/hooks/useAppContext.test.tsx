import { act, screen } from '@testing-library/react-native';
import { Suspense, useLayoutEffect, useState } from 'react';
import { renderApp, renderComponent, pressButton } from '../../../test/renderApp';
import { EMPTY_RECORDS } from '../../domain/records/records';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useAppContext, useAppState } from './useAppContext';

function Today({ label }) {
  return <AppText>{`${label} ${useAppState((state) => state.today)}`}</AppText>;
}

const PENDING_THENABLE = { then() {} };

/** react-native-screens freezes a hidden page by throwing a thenable that never settles. */
function Suspender({ isFrozen, children }) {
  if (isFrozen) {
    throw PENDING_THENABLE;
  }
  return children;
}

function FreezablePages() {
  const [isFrozen, setIsFrozen] = useState(false);
  const [hiddenPage] = useState(<Today label="Hidden" />);
  return (
    <>
      <Today label="Visible" />
      <Button label="Toggle" onPress={() => setIsFrozen(!isFrozen)} />
      <Suspense fallback={null}>
        <Suspender isFrozen={isFrozen}>{hiddenPage}</Suspender>
      </Suspense>
    </>
  );
}

async function changeDateWhileFrozen() {
  const { store } = await renderComponent(<FreezablePages />);
  await pressButton('Toggle');
  await act(async () => store.setState({ today: '2030-01-01' }));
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

  it('updates the visible page while another is frozen', async () => {
    await changeDateWhileFrozen();

    expect(screen.getByText('Visible 2030-01-01')).toBeOnTheScreen();
  });

  it('updates a frozen page when it is shown again', async () => {
    await changeDateWhileFrozen();

    await pressButton('Toggle');

    expect(screen.getByText('Hidden 2030-01-01')).toBeOnTheScreen();
  });

  it('returns to onboarding when the garden that a page requires is deleted', async () => {
    const { store } = await renderApp();

    await act(async () => store.setState({ records: EMPTY_RECORDS }));

    expect(screen.getByRole('button', { name: 'Find my garden' })).toBeOnTheScreen();
  });
});
