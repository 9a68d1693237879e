// Stands in for expo-crypto, with Node's random ids.
export { randomUUID } from 'node:crypto';
