import { act, screen } from '@testing-library/react-native';
import { Suspense, use, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { emulateAndroidBackButton } from '../../../test/androidBackButton';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { Button } from '../ui/Button';
import { Sheet } from './Sheet';

describe('Sheet', () => {
  it('hides the page behind it from a screen reader', async () => {
    await renderComponent(
      <>
        <Button label="Behind" onPress={() => {}} />
        <Sheet title="Form" onClose={() => {}} />
      </>,
    );

    expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
  });

  it('releases the app to a screen reader while its own page is frozen', async () => {
    // react-native-screens freezes a page by suspending it indefinitely.
    const pendingPromise = new Promise<never>(() => {});
    const frozenStore = createStore(() => false);
    function FreezablePage() {
      return useStore(frozenStore) ? use(pendingPromise) : <Sheet title="Form" onClose={() => {}} />;
    }
    await renderComponent(
      <>
        <Button label="Other tab" onPress={() => {}} />
        <Suspense>
          <FreezablePage />
        </Suspense>
      </>,
    );

    await act(async () => frozenStore.setState(true));

    expect(screen.getByRole('button', { name: 'Other tab' })).toBeTruthy();
  });

  it('stays open when the gardener keeps editing', async () => {
    const onClose = jest.fn();
    await renderComponent(<Sheet title="Form" hasEdits onClose={onClose} />);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes on Android’s back button', async () => {
    const { pressBackButton } = emulateAndroidBackButton();
    const onClose = jest.fn();
    function Page() {
      const [isOpen, setIsOpen] = useState(false);
      return isOpen ? (
        <Sheet title="Form" onClose={onClose} />
      ) : (
        <Button label="Open" onPress={() => setIsOpen(true)} />
      );
    }
    await renderComponent(<Page />);
    await pressButton('Open');

    await pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
