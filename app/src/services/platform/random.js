import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

// The synchronous getRandomBytes can fall back to Math.random in development.
export const randomBytes = (length) => getRandomBytesAsync(length);

export const newId = () => randomUUID();
