import { type Backup, parseBackup, serializeBackup } from '@/services/storage/backupFile';
import type { Repositories } from '@/services/storage/repositories';

export async function exportBackupJson(repositories: Repositories): Promise<string> {
  return serializeBackup((await repositories.backup.createBackup()).backup);
}

export async function parseValidBackup(json: string): Promise<Backup> {
  const result = await parseBackup(json);
  if (result.status !== 'valid') {
    throw new Error(`json must be a valid backup, got status "${result.status}"`);
  }
  return result.backup;
}
