import type { AppDependencies } from './dependencies';
import { addFields } from './field-service';

/** `disclaimerAccepted` marks onboarding as complete. A retry is safe, because `addFields` reuses existing fields. */
export async function completeOnboarding(dependencies: AppDependencies, fieldNames: string[]): Promise<void> {
  await addFields(dependencies, fieldNames);
  await dependencies.repository.updateSettings({ disclaimerAccepted: true });
}
