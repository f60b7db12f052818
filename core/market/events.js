import { z } from 'zod';

export const EVENT_KEY_LENGTH = 120;

export const eventKeySchema = z.string().max(EVENT_KEY_LENGTH);

export const isSameEvent = (a, b) => a === b;
