import { createHash, randomUUID } from 'node:crypto';
import { systemClock } from '../../src/device/clock';
import { FakeTimePicker } from './FakeTimePicker';

function createAppLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (state) => [...listeners].forEach((listener) => listener(state)),
  };
}

function createSecureStore() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

/** The clock is the system's, which Jest's fake timers control. */
export function createFakeDevice() {
  return {
    appLifecycle: createAppLifecycle(),
    appearance: { setColorScheme: jest.fn() },
    biometrics: { getEnrolledType: jest.fn(async () => undefined), authenticate: jest.fn(async () => false) },
    clock: systemClock,
    crypto: { createUuid: randomUUID, hashSha256: async (text) => createHash('sha256').update(text).digest('hex') },
    files: {
      share: jest.fn(async () => {}),
      pick: jest.fn(async () => undefined),
      deleteSharedBefore: jest.fn(async () => {}),
      clearCache: jest.fn(async () => {}),
    },
    haptics: { playStep: jest.fn(), playError: jest.fn() },
    localization: {
      getLocale: () => ({ languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.', uses24HourClock: true }),
    },
    screenPrivacy: { setEnabled: jest.fn(async () => {}) },
    screenReader: { isEnabled: async () => false, focusElement: jest.fn() },
    secureStore: createSecureStore(),
    TimePicker: FakeTimePicker,
  };
}
