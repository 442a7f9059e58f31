import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const VERIFIER_BYTE_COUNT = 32;

/** The unpadded base64url SHA-256 digest of `text`: PKCE's S256 method. */
export function hashText(text: string): string {
  return base64urlnopad.encode(sha256(utf8ToBytes(text)));
}

export function createCodeVerifier(): string {
  return base64urlnopad.encode(randomBytes(VERIFIER_BYTE_COUNT));
}
