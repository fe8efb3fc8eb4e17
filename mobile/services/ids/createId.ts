import { getRandomBytes } from 'expo-crypto';
import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. Without `random`, the library would use Math.random. */
export function createId(): string {
  return uuid.v4({ random: [...getRandomBytes(16)] });
}
