import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceFileService } from './deviceFileService';

const BYTES = new Uint8Array([1, 2, 3]);
const mockCachedCopy = { size: BYTES.length, bytes: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCachedCopy) }));

const { pickFile } = createDeviceFileService();

beforeEach(() => {
  jest.clearAllMocks();
  mockCachedCopy.bytes.mockResolvedValue(BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      {
        name: 'tune.mxl',
        uri: 'file:///cache/1',
        mimeType: 'application/octet-stream',
        lastModified: 0,
      },
    ],
  });
});

test('a picker result with no size and a generic MIME type is read', async () => {
  expect(await pickFile(3)).toEqual({ status: 'picked', name: 'tune.mxl', bytes: BYTES });
});

test('a file above the limit is refused without being read', async () => {
  expect((await pickFile(2)).status).toBe('tooLarge');
  expect(mockCachedCopy.bytes).not.toHaveBeenCalled();
});

test('the cached copy is deleted even when reading fails', async () => {
  mockCachedCopy.bytes.mockRejectedValue(new Error('I/O error'));

  await expect(pickFile(3)).rejects.toThrow();
  expect(mockCachedCopy.delete).toHaveBeenCalled();
});
