import { hash, verify } from '@node-rs/argon2';

/** Hashes a password or code with Argon2id, the library's default algorithm. */
export function hashSecret(secret) {
  return hash(secret);
}

/** Takes as long without a `storedHash` as with one, so timing does not reveal who has an account. */
export async function verifySecret(storedHash, secret) {
  if (storedHash) return verify(storedHash, secret);
  await hash(secret);
  return false;
}
