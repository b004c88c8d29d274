import { createHash, hkdfSync } from 'node:crypto';
import { base32crockford } from '@scure/base';
import fc from 'fast-check';
import { createRecoveryKey, parseRecoveryKey } from './recoveryKey';

const secret = Buffer.from('000102030405060708090a0b0c0d0e0f', 'hex');
const checksum = createHash('sha256').update(secret).digest().subarray(0, 4);
const keyText = base32crockford.encode(Uint8Array.from([...secret, ...checksum]));

it('formats a key as eight groups of four characters', () => {
  expect(createRecoveryKey().text).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
});

it('derives the same values as the HKDF of Node', () => {
  const deriveHex = (info, length) =>
    Buffer.from(hkdfSync('sha256', secret, '', info, length)).toString('hex');

  const { keyId, recordKey } = parseRecoveryKey(keyText);

  expect(keyId).toBe(deriveHex('evenlark/v1/key-id', 16));
  expect(Buffer.from(recordKey).toString('hex')).toBe(deriveHex('evenlark/v1/record-key', 32));
});

it('ignores case, spaces and dashes, and reads O and L as digits', () => {
  const typed = [...keyText.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l')].join(' – ');

  expect(parseRecoveryKey(typed)).toEqual(parseRecoveryKey(keyText));
});

it('rejects every change of one character', () => {
  for (const [index, original] of [...keyText].entries()) {
    for (const replacement of '0123456789ABCDEFGHJKMNPQRSTUVWXYZ'.replace(original, '')) {
      const mistyped = keyText.slice(0, index) + replacement + keyText.slice(index + 1);
      expect(parseRecoveryKey(mistyped)).toBeNull();
    }
  }
});

it('returns null for arbitrary text', () => {
  const text = fc.string({ unit: 'grapheme', minLength: 30, maxLength: 34 });

  fc.assert(
    fc.property(text, (value) => parseRecoveryKey(value) === null),
    { seed: 1 },
  );
});
