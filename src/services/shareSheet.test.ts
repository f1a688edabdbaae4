import { Share } from 'react-native';
import { createShareSheet } from './shareSheet';

const share = jest.spyOn(Share, 'share');

beforeEach(() => {
  share.mockClear();
});

test('passes only the message to the share sheet', async () => {
  share.mockResolvedValue({ action: 'sharedAction' });

  await createShareSheet().shareText('✅ Math (Lecture 1) Completed / 😄 86%');

  expect(share.mock.calls).toStrictEqual([[{ message: '✅ Math (Lecture 1) Completed / 😄 86%' }]]);
});

test('resolves when the sheet is dismissed', async () => {
  share.mockResolvedValue({ action: 'dismissedAction' });

  await expect(createShareSheet().shareText('Math')).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  share.mockRejectedValue(new Error('No activity'));

  await expect(createShareSheet().shareText('Math')).rejects.toThrow('No activity');
});
