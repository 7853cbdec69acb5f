import { screen } from '@testing-library/react-native';
import { createBackupBytes, createFilledContext } from '../../../../test/backupFiles';
import { pressButton, renderPage } from '../../../../test/renderApp';

async function chooseBackup(editBytes = (bytes) => bytes) {
  const context = await renderPage('Records');
  context.services.documentPicker.fileBytes = editBytes(await createBackupBytes(await createFilledContext()));
  await pressButton('Choose a backup');
  return context;
}

describe('RecordsPage', () => {
  it('shows progress while the CSV is written', async () => {
    const { services } = await renderPage('Records');
    jest.spyOn(services.fileStorage, 'appendTextFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Export CSV');

    expect(screen.getByRole('progressbar', { name: 'Writing the spreadsheet' })).toBeOnTheScreen();
  });

  it('shows an error when the disk is full', async () => {
    const { services } = await renderPage('Records');
    services.fileStorage.isWriteFailing = true;

    await pressButton('Save a backup');

    expect(await screen.findByText(/The backup could not be made/)).toBeOnTheScreen();
  });

  it('shows when a backup was saved before it asks', async () => {
    await chooseBackup();

    expect(await screen.findByText('Saved on 1 March 2027')).toBeOnTheScreen();
  });

  it('changes nothing when the restore is cancelled', async () => {
    const { store } = await chooseBackup();

    await pressButton('Cancel');

    expect(store.getState().records.beds).toEqual([]);
  });

  it('restores after confirmation', async () => {
    const { store } = await chooseBackup();

    await pressButton('Replace my records');
    await screen.findByText('Your garden is restored.');

    expect(store.getState().records.beds).toHaveLength(1);
  });

  it('names the cause when a truncated file is refused', async () => {
    await chooseBackup((bytes) => bytes.slice(0, 100));

    expect(await screen.findByText(/not a complete zip file/)).toBeOnTheScreen();
  });

  it('deletes nothing until the deletion is confirmed', async () => {
    const { store } = await renderPage('Records');

    await pressButton('Delete all data');

    expect(store.getState().records.gardens).toHaveLength(1);
  });
});
