import Share from 'react-native-share';
import { phoneFileSharer } from './phoneFileSharer';

jest.mock('react-native-share', () => ({
  // The sheet is dismissed, which the library reports as an error unless `failOnCancel` is false.
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

const FILE = { path: '/cache/My garden.csv', mimeType: 'text/csv' };

it('resolves when the share sheet is dismissed', async () => {
  await expect(phoneFileSharer.shareFile(FILE)).resolves.toBeUndefined();
});

it('passes a file URI, because a bare path is shared as text', async () => {
  await phoneFileSharer.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/My%20garden.csv', type: 'text/csv' }),
  );
});

it('rejects when the share sheet reports an error', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('activityError'));

  await expect(phoneFileSharer.shareFile(FILE)).rejects.toThrow('activityError');
});
