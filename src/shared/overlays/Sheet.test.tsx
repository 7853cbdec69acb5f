import { screen } from '@testing-library/react-native';
import { useState } from 'react';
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
