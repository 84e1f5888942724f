const HTTP_URL = /^https?:\/\/[^\s/]+(\/\S*)?$/i;

/**
 * Returns the origin in `value`, the `EXPO_PUBLIC_SERVER_URL` setting. It uses no schema, because
 * evaluating zod would delay the first screen.
 */
export function parseServerUrl(value: unknown): string {
  if (typeof value !== 'string' || !HTTP_URL.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be the server's URL, such as https://turnout.example, but is ${JSON.stringify(value) ?? 'not set'}. See docs/phone.md.`,
    );
  }
  return new URL(value).origin;
}
