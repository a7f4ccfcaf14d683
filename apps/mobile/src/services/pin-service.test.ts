import { createFakeDevice } from '../../test/fakes/fake-device';
import { createMemoryRepository } from '../../test/fakes/memory-repository';
import { loadPinStatus, removePin, setPin, verifyPin } from './pin-service';

const PIN = '482193';
const DAY_MS = 86_400_000;
let dependencies;
let nowMs;

beforeEach(async () => {
  nowMs = Date.UTC(2027, 3, 22);
  dependencies = { ...createFakeDevice(), clock: { getNowMs: () => nowMs }, repository: createMemoryRepository() };
  await setPin(dependencies, PIN);
});

async function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await verifyPin(dependencies, '000000');
}

const failOnce = (target, method) => jest.spyOn(target, method).mockRejectedValueOnce(new Error('Injected failure'));
const getStoredRecord = () => JSON.parse(dependencies.secureStore.values.get('pin'));
const isPinEnabled = async () => (await dependencies.repository.getSettings()).pinEnabled;

describe('setPin', () => {
  test('does not store the PIN itself', () => {
    expect(Object.values(getStoredRecord())).not.toContain(PIN);
  });

  test('gives the same PIN a different hash each time', async () => {
    const firstHash = getStoredRecord().hash;
    await setPin(dependencies, PIN);
    expect(getStoredRecord().hash).not.toBe(firstHash);
  });

  test('keeps the old PIN when the new one cannot be stored', async () => {
    failOnce(dependencies.secureStore, 'set');
    await expect(setPin(dependencies, '1111')).rejects.toThrow();
    expect(await verifyPin(dependencies, PIN)).toBe(true);
  });

  test('leaves the lock off when the first PIN cannot be stored', async () => {
    await removePin(dependencies);
    failOnce(dependencies.secureStore, 'set');
    await expect(setPin(dependencies, PIN)).rejects.toThrow();
    expect(await isPinEnabled()).toBe(false);
  });
});

describe('removePin', () => {
  test('turns biometrics off too', async () => {
    await dependencies.repository.updateSettings({ biometrics: true });
    await removePin(dependencies);
    expect(await dependencies.repository.getSettings()).toMatchObject({ pinEnabled: false, biometrics: false });
  });

  test('keeps a working PIN when the setting cannot be written', async () => {
    failOnce(dependencies.repository, 'updateSettings');
    await expect(removePin(dependencies)).rejects.toThrow();
    expect(await verifyPin(dependencies, PIN)).toBe(true);
  });
});

describe('verifyPin', () => {
  test('treats leading zeros as digits', async () => {
    await setPin(dependencies, '01234');
    expect(await verifyPin(dependencies, '1234')).toBe(false);
  });

  test('accepts the correct PIN on the fifth attempt', async () => {
    await failAttempts(4);
    expect(await verifyPin(dependencies, PIN)).toBe(true);
  });

  test('resets the attempt count after the correct PIN', async () => {
    await failAttempts(4);
    await verifyPin(dependencies, PIN);
    expect(await loadPinStatus(dependencies)).toMatchObject({ remainingAttemptCount: 5, remainingLockoutMs: 0 });
  });

  test.each([
    [29_999, false],
    [30_000, true],
  ])('%i ms into a lockout, the correct PIN resolves to %s', async (elapsedMs, expectedResult) => {
    await failAttempts(5);
    nowMs += elapsedMs;
    expect(await verifyPin(dependencies, PIN)).toBe(expectedResult);
  });

  test('counts an attempt that is interrupted before the comparison', async () => {
    failOnce(dependencies.crypto, 'hashSha256');
    await expect(verifyPin(dependencies, PIN)).rejects.toThrow();
    expect((await loadPinStatus(dependencies)).remainingAttemptCount).toBe(4);
  });

  test('rejects even the correct PIN when the attempt cannot be counted', async () => {
    failOnce(dependencies.secureStore, 'set');
    await expect(verifyPin(dependencies, PIN)).rejects.toThrow();
  });
});

test('a lockout ends 30 s after the clock is found set back', async () => {
  await failAttempts(5);
  nowMs -= DAY_MS;
  await loadPinStatus(dependencies);
  nowMs += 30_000;
  expect(await verifyPin(dependencies, PIN)).toBe(true);
});
