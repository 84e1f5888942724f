interface LocalServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  photoDirectory: string;
  port: number;
}

/** The environment variables of a server that listens on loopback and holds no real data. */
export function createLocalEnvironment({
  databaseUrl,
  smtpUrl,
  photoDirectory,
  port,
}: LocalServerOptions): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    JWT_SECRET: 'local-development-secret-never-for-production',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Turnout <hello@turnout.example>',
    OPERATOR_EMAIL: 'operator@turnout.example',
    PHOTO_DIR: photoDirectory,
  };
}
