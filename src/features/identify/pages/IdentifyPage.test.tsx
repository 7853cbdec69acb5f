import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { flushPromises, pressButton, renderPage } from '../../../../test/renderApp';
import { SERVICE_TIMEOUT_MS } from '../../../services/serviceResult';

const SAFETY_LINE = 'Sowlight cannot tell whether a plant is safe to eat.';
const UPLOAD_NOTICE = 'Only the photo is sent, and it is not kept.';

async function renderIdentifyPage(settings = {}) {
  const { store, services } = await renderPage('Identify', undefined, {
    today: '2027-03-15',
    settings: { idMonth: '2027-03', idCount: 4, ...settings },
  });
  const { fileStorage } = services;
  return {
    ...services,
    getIdCount: () => store.getState().settings.idCount,
    countPhotoFiles: () =>
      [fileStorage.documentDirectory, fileStorage.cacheDirectory].flatMap(fileStorage.listFilePaths).length,
  };
}

describe('allowance', () => {
  it('shows how many identifications are left and when they reset', async () => {
    await renderIdentifyPage();

    expect(screen.getByText('6 of 10 left this month')).toBeOnTheScreen();
    expect(screen.getByText('Back to 10 on 1 April')).toBeOnTheScreen();
  });

  it.each(['Identify with camera', 'Choose a photo'])(
    'acceptance check 7: at idCount 10, "%s" opens the paywall and not the picker',
    async (buttonName) => {
      const { photoPicker } = await renderIdentifyPage({ idCount: 10 });

      await pressButton(buttonName);

      expect(screen.getByRole('heading', { name: 'Sowlight Pro' })).toBeOnTheScreen();
      expect(photoPicker.requestedSources).toEqual([]);
    },
  );

  it('has no limit on the paid tier', async () => {
    await renderIdentifyPage({ idCount: 10, isPro: true });

    await pressButton('Identify with camera');

    expect(screen.getByRole('heading', { name: 'Tomato' })).toBeOnTheScreen();
  });

  it('counts a double tap once', async () => {
    const { getIdCount } = await renderIdentifyPage();
    const button = screen.getByRole('button', { name: 'Choose a photo' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPromises();

    expect(getIdCount()).toBe(5);
  });
});

describe('result', () => {
  it.each([
    ['genus', 'Onion or garlic relative', 'Allium'],
    ['variety', 'Rose', 'Rosa'],
    ['percentage', 'Sage', 'Salvia'],
  ] as const)(
    'acceptance check 8: the %s reply shows the genus, no percentage and no variety',
    async (replyKind, commonName, genus) => {
      const { plantIdentifier } = await renderIdentifyPage();
      plantIdentifier.replyKind = replyKind;

      await pressButton('Choose a photo');

      expect(screen.getByRole('heading', { name: commonName })).toBeOnTheScreen();
      expect(screen.getByText(genus)).toBeOnTheScreen();
      expect(screen.getByText('Genus')).toBeOnTheScreen();
      expect(screen.queryAllByText(/%|Peace|cultivar/)).toHaveLength(0);
    },
  );

  it('mentions eating only in the fixed line', async () => {
    const { plantIdentifier } = await renderIdentifyPage();
    plantIdentifier.replyKind = 'edibility';

    await pressButton('Choose a photo');

    expect(screen.getByRole('heading', { name: 'Fig' })).toBeOnTheScreen();
    expect(screen.getByText(/edible|\beat\b/i)).toHaveTextContent(SAFETY_LINE);
  });

  it('offers tips and a retake in place of a planting when unsure', async () => {
    const { plantIdentifier } = await renderIdentifyPage();
    plantIdentifier.replyKind = 'unsure';

    await pressButton('Choose a photo');

    expect(screen.getByRole('heading', { name: 'Not sure' })).toBeOnTheScreen();
    expect(screen.getByText('Tips for a retake')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add as planting' })).toBeNull();
  });

  it('replaces an unsure result with that of the retake', async () => {
    const { plantIdentifier } = await renderIdentifyPage();
    plantIdentifier.replyKind = 'unsure';
    await pressButton('Choose a photo');
    plantIdentifier.replyKind = 'species';

    await pressButton('Take another photo');

    expect(screen.getByRole('heading', { name: 'Tomato' })).toBeOnTheScreen();
  });

  it('lists the result among past identifications, and no longer shows the upload notice', async () => {
    await renderIdentifyPage();
    expect(screen.getByText(UPLOAD_NOTICE)).toBeOnTheScreen();

    await pressButton('Choose a photo');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Tomato, Solanum lycopersicum, 15 March' })).toBeOnTheScreen();
    expect(screen.queryByText(UPLOAD_NOTICE)).toBeNull();
  });

  it('removes the photo file on discard', async () => {
    const { countPhotoFiles } = await renderIdentifyPage();
    await pressButton('Choose a photo');

    await pressButton('Discard');
    await pressButton('Discard it');

    expect(countPhotoFiles()).toBe(0);
    expect(screen.getByText('5 of 10 left this month')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it.each(['unreachable', 'refusing', 'slow'] as const)(
    'acceptance check 11: an identifier that is %s shows "Needs a connection" and leaves idCount unchanged',
    async (mode) => {
      const { plantIdentifier, getIdCount } = await renderIdentifyPage();
      plantIdentifier.mode = mode;

      await pressButton('Identify with camera');
      await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

      expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
      expect(getIdCount()).toBe(4);
    },
  );

  it('retries with the same photo', async () => {
    const { plantIdentifier, getIdCount } = await renderIdentifyPage();
    plantIdentifier.mode = 'unreachable';
    await pressButton('Identify with camera');
    plantIdentifier.mode = 'working';

    await pressButton('Try again');

    const [firstUri, secondUri] = plantIdentifier.receivedPhotoUris;
    expect([secondUri, getIdCount()]).toEqual([firstUri, 5]);
  });

  it.each(['slow', 'unreachable'] as const)(
    'keeps no photo and no count after Cancel when %s',
    async (mode) => {
      const { plantIdentifier, getIdCount, countPhotoFiles } = await renderIdentifyPage();
      plantIdentifier.mode = mode;
      await pressButton('Identify with camera');

      await pressButton('Cancel');

      expect(screen.getByRole('button', { name: 'Identify with camera' })).toBeOnTheScreen();
      expect([getIdCount(), countPhotoFiles()]).toEqual([4, 0]);
    },
  );

  it('keeps the photo and the count when the answer cannot be saved', async () => {
    const { database, getIdCount, countPhotoFiles } = await renderIdentifyPage();
    database.failingStatementIndex = 0;

    await pressButton('Choose a photo');

    expect(screen.getByText('The answer could not be saved')).toBeOnTheScreen();
    expect([getIdCount(), countPhotoFiles()]).toEqual([4, 1]);
  });

  it('leads to the phone settings when camera permission is denied', async () => {
    const { photoPicker } = await renderIdentifyPage();
    photoPicker.outcome = 'permissionDenied';
    await pressButton('Identify with camera');

    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('reports a photo that cannot be read', async () => {
    const { photoPicker } = await renderIdentifyPage();
    photoPicker.outcome = 'unreadable';

    await pressButton('Choose a photo');

    expect(screen.getByText(/That photo could not be read/)).toBeOnTheScreen();
  });
});
