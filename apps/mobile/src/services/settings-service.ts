import type { Settings } from '../db/repository';
import type { AppDependencies } from './dependencies';

export function updateSettings({ repository }: AppDependencies, settings: Partial<Settings>): Promise<void> {
  return repository.updateSettings(settings);
}
