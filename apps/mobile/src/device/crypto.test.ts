import { createHash } from 'node:crypto';
import * as ExpoCrypto from 'expo-crypto';
import { expoCrypto } from './crypto';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digestStringAsync: jest.fn() }));

test('hashes with SHA-256', async () => {
  ExpoCrypto.digestStringAsync.mockImplementation(async (algorithm, text, { encoding = 'hex' } = {}) =>
    createHash(algorithm).update(text).digest(encoding),
  );
  expect(await expoCrypto.hashSha256('abc')).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
