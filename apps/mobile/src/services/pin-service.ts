import type { AppDependencies } from './dependencies';
import { discardPinRecord, readPinRecord, writePinRecord } from './pin-storage';

export const PIN_LENGTH = { min: 4, max: 6 } as const;

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 30_000;
const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, lockUntilMs: 0 };

export interface PinStatus {
  pinLength: number;
  remainingAttemptCount: number;
  remainingLockoutMs: number;
}

function hashPin({ crypto }: AppDependencies, salt: string, pin: string): Promise<string> {
  return crypto.hashSha256(`${salt}:${pin}`);
}

/** The `pinEnabled` setting decides whether the diary locks, so it is written last: it never lacks its record. */
export async function setPin(dependencies: AppDependencies, pin: string): Promise<void> {
  const { crypto, repository, secureStore } = dependencies;
  const { pinEnabled } = await repository.getSettings();
  const salt = crypto.createUuid();
  const hash = await hashPin(dependencies, salt, pin);
  await writePinRecord(secureStore, { salt, hash, pinLength: pin.length, ...NO_FAILED_ATTEMPTS });
  // A change is then a single write, which cannot report a failure after the new PIN took effect.
  if (!pinEnabled) await repository.updateSettings({ pinEnabled: true });
}

export async function removePin({ repository, secureStore }: AppDependencies): Promise<void> {
  await repository.updateSettings({ pinEnabled: false, biometrics: false });
  await discardPinRecord(secureStore);
}

/** Also shortens a lockout that a clock set back has stretched beyond `LOCKOUT_MS`. */
export async function loadPinStatus({ secureStore, clock }: AppDependencies): Promise<PinStatus> {
  const record = await readPinRecord(secureStore);
  const nowMs = clock.getNowMs();
  const lockUntilMs = Math.min(record.lockUntilMs, nowMs + LOCKOUT_MS);
  if (lockUntilMs !== record.lockUntilMs) await writePinRecord(secureStore, { ...record, lockUntilMs });
  return {
    pinLength: record.pinLength,
    remainingAttemptCount: MAX_ATTEMPT_COUNT - record.failedAttemptCount,
    remainingLockoutMs: Math.max(0, lockUntilMs - nowMs),
  };
}

/**
 * Resolves to whether `pin` is correct, and always to false during a lockout.
 * The attempt is stored as failed before the comparison, so that terminating the app cannot undo it.
 */
export async function verifyPin(dependencies: AppDependencies, pin: string): Promise<boolean> {
  const { secureStore, clock } = dependencies;
  const record = await readPinRecord(secureStore);
  const nowMs = clock.getNowMs();
  if (nowMs < record.lockUntilMs) return false;

  const failedAttemptCount = record.failedAttemptCount + 1;
  const attempts =
    failedAttemptCount < MAX_ATTEMPT_COUNT
      ? { failedAttemptCount, lockUntilMs: 0 }
      : { failedAttemptCount: 0, lockUntilMs: nowMs + LOCKOUT_MS };
  await writePinRecord(secureStore, { ...record, ...attempts });

  if ((await hashPin(dependencies, record.salt, pin)) !== record.hash) return false;
  await resetFailedAttempts(dependencies);
  return true;
}

export async function resetFailedAttempts({ secureStore }: AppDependencies): Promise<void> {
  await writePinRecord(secureStore, { ...(await readPinRecord(secureStore)), ...NO_FAILED_ATTEMPTS });
}
