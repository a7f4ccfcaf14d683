import * as ExpoCrypto from 'expo-crypto';

export interface Crypto {
  /** Returns a cryptographically random version 4 UUID. */
  createUuid(): string;
  /** Returns the digest of `text` in hexadecimal. */
  hashSha256(text: string): Promise<string>;
}

export const expoCrypto: Crypto = {
  createUuid: () => ExpoCrypto.randomUUID(),
  hashSha256: (text) => ExpoCrypto.digestStringAsync(ExpoCrypto.CryptoDigestAlgorithm.SHA256, text),
};
