import { z } from 'zod';

const serverUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns the origin in `value`, the `EXPO_PUBLIC_SERVER_URL` setting. */
export function parseServerUrl(value: unknown): string {
  const result = serverUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be the server's URL, such as https://turnout.example, but is ${JSON.stringify(value) ?? 'not set'}. See docs/phone.md.`,
    );
  }
  return new URL(result.data).origin;
}
