import {pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {nativeDocumentPicker} from './nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {readFile: jest.fn(), writeFile: jest.fn(), unlink: jest.fn()},
}));

beforeEach(() => jest.resetAllMocks());

it('does not read an oversized file', async () => {
  pick.mockResolvedValue([{uri: 'file:///video.mp4', size: 101}]);

  expect(await nativeDocumentPicker.readTextFile(100)).toEqual({
    status: 'oversized',
  });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

it.each([
  ['ios', 1],
  ['android', 0],
])(
  'deletes the picked file on %s %i times',
  async (platform, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    pick.mockResolvedValue([{uri: 'file:///records.json', size: 1}]);

    await nativeDocumentPicker.readTextFile(100);

    expect(FileSystem.unlink).toHaveBeenCalledTimes(expectedCount);
  },
);

it('deletes the temporary export after a cancellation', async () => {
  saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await nativeDocumentPicker.saveJsonFile('a.json', '{}')).toBe(
    'cancelled',
  );
  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/a.json');
});

it('rejects when the picker resolves with a write error', async () => {
  saveDocuments.mockResolvedValue([{error: 'No space left'}]);

  await expect(
    nativeDocumentPicker.saveJsonFile('a.json', '{}'),
  ).rejects.toThrow('No space left');
});
