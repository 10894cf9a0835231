import type { z } from 'zod';

/** Undefined if the text is missing, damaged or of another shape. */
export function decodeJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
