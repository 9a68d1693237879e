// Tokens, tickets and codes, and the hashes that are stored in their place.
import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashOf = (secret) => hash('sha256', secret, 'base64url');

export const newCode = () => String(randomInt(1_000_000)).padStart(6, '0');

// Keyed by the token, so a stolen database can't be searched for a million possible codes.
export const codeHashOf = (token, code) => createHmac('sha256', token).update(code).digest('base64url');
