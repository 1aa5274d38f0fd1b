import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

const encodeHex = (buffer) =>
  Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const crypto = {
  createUuid: () => randomUUID(),
  /** Resolves to the digest of the Uint8Array `bytes` in lowercase hexadecimal. */
  computeSha256: async (bytes) => encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
