import {showSnackbar} from '../components/organisms/Snackbar';
import {saveLastWriteWins} from './lastWriteWins';

jest.mock('../components/organisms/Snackbar');

const CONFLICT = {
  code: 'version_conflict',
  status: 409,
  currentVersion: 5,
  editedByName: 'Marco',
};

beforeEach(() => jest.mocked(showSnackbar).mockClear());

test('a conflict resends on the current version and names the other editor', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(CONFLICT)
    .mockResolvedValue('saved');

  await expect(saveLastWriteWins(3, send)).resolves.toBe('saved');

  expect(send.mock.calls).toEqual([[3], [5]]);
  expect(showSnackbar).toHaveBeenCalledWith({
    message: 'Saved. This replaced a change by Marco.',
  });
});

test('a save with no conflict shows no notice', async () => {
  await saveLastWriteWins(3, async () => 'saved');

  expect(showSnackbar).not.toHaveBeenCalled();
});

test('repeated conflicts fail after three resends', async () => {
  const send = jest.fn().mockRejectedValue(CONFLICT);

  await expect(saveLastWriteWins(3, send)).rejects.toBe(CONFLICT);

  expect(send).toHaveBeenCalledTimes(4);
});
