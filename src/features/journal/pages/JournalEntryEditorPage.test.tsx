import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderPage } from '../../../../test/renderApp';

async function openNewNote() {
  const context = await renderPage('Journal');
  await pressButton('Write your first note');
  return context;
}

async function reopenNoteWithPhoto() {
  const context = await openNewNote();
  await fillField('What happened?', 'First flowers');
  await pressButton('Take a photo');
  await pressButton('Save');
  await pressButton(/^Note, First flowers/);
  return context;
}

const listFiles = ({ services }) => services.fileStorage.listFilePaths('');

describe('JournalEntryEditorPage', () => {
  it('saves a note with today’s date and its photo in the document directory', async () => {
    const context = await reopenNoteWithPhoto();

    const [entry] = context.store.getState().records.journalEntries;
    expect(entry).toMatchObject({ date: '2027-03-01', text: 'First flowers' });
    expect(listFiles(context)).toEqual([`/container/documents/photos/${entry.photoFileNames[0]}`]);
  });

  it('refuses a note with neither text nor photo', async () => {
    await openNewNote();

    await pressButton('Save');

    expect(screen.getByText('Write something or add a photo.')).toBeOnTheScreen();
  });

  it('refuses a note over 20,000 characters', async () => {
    await openNewNote();
    await fillField('What happened?', 'a'.repeat(20_001));

    await pressButton('Save');

    expect(screen.getByText('Use 20,000 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps the text and the photo when the write fails', async () => {
    const context = await openNewNote();
    await fillField('What happened?', 'First flowers');
    await pressButton('Choose a photo');
    context.services.database.failingStatementIndex = 0;

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('First flowers');
    expect(listFiles(context)).toHaveLength(1);
  });

  it('leaves no file when a new note is discarded', async () => {
    const context = await openNewNote();
    await pressButton('Take a photo');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listFiles(context)).toEqual([]);
  });

  it('deletes the file of a removed photo on save', async () => {
    const context = await reopenNoteWithPhoto();
    await pressButton('Photo 1');
    await pressButton('Remove photo');

    await pressButton('Save');

    expect(listFiles(context)).toEqual([]);
  });

  it('keeps the file of a removed photo when the edit is discarded', async () => {
    const context = await reopenNoteWithPhoto();
    await pressButton('Photo 1');
    await pressButton('Remove photo');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listFiles(context)).toHaveLength(1);
  });

  it('leaves no file when a note is deleted', async () => {
    const context = await reopenNoteWithPhoto();

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(listFiles(context)).toEqual([]);
  });

  it('points to the phone’s settings when the camera is denied', async () => {
    const { services } = await openNewNote();
    services.photoPicker.outcome = 'permissionDenied';

    await pressButton('Take a photo');

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });
});
