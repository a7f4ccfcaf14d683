import type { BiometricPromptLabels, BiometricType } from '../device/biometrics';
import type { AppDependencies } from './dependencies';
import { resetFailedAttempts } from './pin-service';

export type { BiometricType };

export async function loadBiometricType({ biometrics }: AppDependencies): Promise<BiometricType | null> {
  return (await biometrics.getEnrolledType()) ?? null;
}

/** Prompts first, so that the setting stays off when the sensor fails or the user denies Face ID access. */
export async function enableBiometrics(
  { biometrics, repository }: AppDependencies,
  labels: BiometricPromptLabels,
): Promise<void> {
  if (await biometrics.authenticate(labels)) await repository.updateSettings({ biometrics: true });
}

export async function verifyBiometrics(dependencies: AppDependencies, labels: BiometricPromptLabels): Promise<boolean> {
  if (!(await dependencies.biometrics.authenticate(labels))) return false;
  // A failed reset only brings the next lockout closer, which is no reason to refuse a verified user.
  await resetFailedAttempts(dependencies).catch(() => {});
  return true;
}
