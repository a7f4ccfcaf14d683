import type { AppDependencies } from './dependencies';
import { discardPinRecord } from './pin-storage';

/**
 * When this rejects, the diary is whole and keeps its PIN: `eraseAll` removes the records and the `pinEnabled`
 * setting in one transaction, after the cached exports are gone and before the PIN record is.
 */
export async function wipeAllData({ files, repository, secureStore }: AppDependencies): Promise<void> {
  await files.clearCache();
  await repository.eraseAll();
  await discardPinRecord(secureStore);
}
