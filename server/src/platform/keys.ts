import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

export const MASTER_SECRET_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Keys {
  tokenSecret: Uint8Array;
  /** Encrypts. `owner`, such as the row's id, must be given again to open: rows cannot be swapped. */
  seal(plain: Uint8Array | string, owner: string): Buffer;
  open(sealed: Uint8Array, owner: string): Buffer;
  /** A keyed hash, for looking up a value that must not be stored. */
  digest(purpose: string, value: string): string;
}

export function deriveKeys(masterSecret: Uint8Array): Keys {
  const derive = (use: string) => Buffer.from(hkdfSync('sha256', masterSecret, '', use, 32));
  const sealingKey = derive('sealing');
  const digestKey = derive('digest');
  return {
    tokenSecret: derive('tokens'),
    seal(plain, owner) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce).setAAD(Buffer.from(owner));
      const body = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), body]);
    },
    open(sealed, owner) {
      const bodyStart = NONCE_BYTES + TAG_BYTES;
      const decipher = createDecipheriv('aes-256-gcm', sealingKey, sealed.subarray(0, NONCE_BYTES));
      decipher.setAAD(Buffer.from(owner)).setAuthTag(sealed.subarray(NONCE_BYTES, bodyStart));
      return Buffer.concat([decipher.update(sealed.subarray(bodyStart)), decipher.final()]);
    },
    digest: (purpose, value) =>
      createHmac('sha256', digestKey).update(`${purpose}\0${value}`).digest('base64url'),
  };
}
