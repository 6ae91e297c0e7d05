import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Hermes has no global `crypto`, which is uuid's default source of random bytes. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
