import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is null, is not JSON, has another version or does not match `schema`. */
export function parseValue<Data>(text: string | null, schema: z.ZodType<Data>): Data | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}
