import type { SecureStore } from '../device/secure-store';

const PIN_KEY = 'pin';

/** Stored as one value, so that a failed write cannot pair one PIN's hash with another's salt. */
export interface PinRecord {
  salt: string;
  hash: string;
  pinLength: number;
  failedAttemptCount: number;
  /** 0 when no lockout has started. */
  lockUntilMs: number;
}

/** Call only while the `pinEnabled` setting is true: a missing record then means that the store has lost it. */
export async function readPinRecord(secureStore: SecureStore): Promise<PinRecord> {
  const json = await secureStore.get(PIN_KEY);
  if (json === null) throw new Error(`The secure store has no value for key "${PIN_KEY}"`);
  return JSON.parse(json);
}

export function writePinRecord(secureStore: SecureStore, record: PinRecord): Promise<void> {
  return secureStore.set(PIN_KEY, JSON.stringify(record));
}

/** Call after `pinEnabled` has become false. A record that remains is never read, so a failure is ignored. */
export function discardPinRecord(secureStore: SecureStore): Promise<void> {
  return secureStore.delete(PIN_KEY).catch(() => {});
}
