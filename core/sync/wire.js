import { z } from 'zod';

export const uploadSchema = z.object({
  ciphertext: z
    .string()
    .regex(/^[!-~]+$/, 'expected printable ASCII, such as base64')
    .describe('Encrypted on the device'),
  updatedAt: z.iso.datetime({ offset: true }),
});

/** The ETag is repeated in the body, since proxies rewrite the header. */
export const receiptSchema = z.object({ etag: z.string(), updatedAt: z.string() });

export const downloadSchema = receiptSchema.extend({ ciphertext: z.string() });
