import { createHmac } from 'node:crypto';

export interface MediaServerSettings {
  directory: string;
  baseUrl: string;
  signingKey: string;
}

export function calculateSignature(signingKey: string, method: string, key: string, expiresAt: number): string {
  return createHmac('sha256', signingKey).update(`${method} ${key} ${expiresAt}`).digest('hex');
}
