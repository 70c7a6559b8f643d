import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

const digest = (secret, ...parts) => createHmac('sha256', secret).update(parts.join(':')).digest();

// There are so few numbers and codes that a hash without a key could be reversed by trying all.
export const hashPhone = (secret, phone) => digest(secret, 'phone', phone).toString('hex');
export const hashCode = (secret, phone, code) =>
  digest(secret, 'code', phone, code).toString('hex');

/** Until a profile is accepted, the number is kept only in the token, which anyone can read. */
export function sealPhone(secret, phone) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, digest(secret, 'seal'), nonce);
  const sealed = Buffer.concat([cipher.update(phone), cipher.final()]);
  return [nonce, sealed, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

export function unsealPhone(secret, sealedPhone) {
  const [nonce, sealed, tag] = sealedPhone.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, digest(secret, 'seal'), nonce).setAuthTag(tag);
  return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
}
