import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { chunk } from 'lodash-es';

const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const RECORD_KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 16;
const GROUP_LENGTH = 4;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;
/** Crockford's alphabet, and the letters I, L and O that it reads as digits. */
const CHARACTER_PATTERN = /^[0-9A-TV-Z]+$/i;

/** The number of characters in a key, without separators. */
const RECOVERY_KEY_LENGTH = 32;

export interface RecoveryKey {
  /** The secret and its checksum in Crockford base32, in groups that dashes separate. */
  text: string;
  /** Identifies the key to the server, and reveals nothing about `recordKey`. */
  keyId: string;
  recordKey: Uint8Array;
}

function encodeSecret(secret: Uint8Array): string {
  const checksum = sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT);
  return base32crockford.encode(concatBytes(secret, checksum));
}

function deriveKey(secret: Uint8Array): RecoveryKey {
  const deriveBytes = (purpose: string, byteCount: number): Uint8Array =>
    hkdf(sha256, secret, undefined, utf8ToBytes(`evenlark/v1/${purpose}`), byteCount);
  return {
    text: chunk(encodeSecret(secret), GROUP_LENGTH)
      .map((group) => group.join(''))
      .join('-'),
    keyId: bytesToHex(deriveBytes('key-id', KEY_ID_BYTE_COUNT)),
    recordKey: deriveBytes('record-key', RECORD_KEY_BYTE_COUNT),
  };
}

export function createRecoveryKey(): RecoveryKey {
  return deriveKey(randomBytes(SECRET_BYTE_COUNT));
}

function removeKeySeparators(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '');
}

/** Ignores case, spaces and dashes. Returns null when the length or the checksum is wrong. */
export function parseRecoveryKey(text: string): RecoveryKey | null {
  const characters = removeKeySeparators(text);
  if (characters.length !== RECOVERY_KEY_LENGTH || !CHARACTER_PATTERN.test(characters)) {
    return null;
  }
  const bytes = base32crockford.decode(characters);
  const secret = bytes.subarray(0, SECRET_BYTE_COUNT);
  return encodeSecret(secret) === base32crockford.encode(bytes) ? deriveKey(secret) : null;
}
