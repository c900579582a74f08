import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickFileResult } from './types';

const EXPORT_DIRECTORY_NAME = 'export';

export function createDeviceFileService(): FileService {
  return { pickFile, shareJsonFile, deleteSharedFiles };
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  // MusicXML has no system type on either platform, so any filter would disable valid files.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) {
    return { status: 'cancelled' };
  }

  // The picker's own `size` can be null or 0, so the size comes from the cached copy.
  const { name, uri } = result.assets[0];
  const cachedCopy = new File(uri);
  try {
    if (cachedCopy.size > maxByteCount) {
      return { status: 'tooLarge', name };
    }
    const bytes = await cachedCopy.bytes();
    return bytes.length > maxByteCount
      ? { status: 'tooLarge', name }
      : { status: 'picked', name, bytes };
  } finally {
    cachedCopy.delete();
  }
}

/** The receiving app may read the file after the sheet closes, so the next export deletes it. */
async function shareJsonFile(name: string, json: string): Promise<void> {
  await deleteSharedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, name);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

async function deleteSharedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}
