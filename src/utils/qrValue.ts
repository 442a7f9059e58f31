import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A typed code in its stored form: upper case, without spaces or dashes. */
export function normaliseQrValue(text: string): string {
  return text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

/** The phone holds only a prefix of each code's salted hash, never the code. */
export function matchesCodeHash(
  code: string,
  salt: string,
  codeHash: string,
): boolean {
  const saltedCode = `${salt}:${normaliseQrValue(code)}`;
  return bytesToHex(sha256(utf8ToBytes(saltedCode))).startsWith(codeHash);
}
