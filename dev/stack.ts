const HOST = '127.0.0.1';

/** KAHA_SERVER_BIN names an executable that is already built, which skips cargo. */
export const SERVER_COMMAND =
  process.env.KAHA_SERVER_BIN ??
  'cargo run --manifest-path server/Cargo.toml --';

/** The loopback addresses and settings of one server, inbox and preview. */
export interface Stack {
  apiUrl: string;
  databaseUrl: string;
  inboxCommand: string;
  inboxUrl: string;
  metroPort: number;
  previewPort: number;
  previewUrl: string;
  serverVariables: Record<string, string>;
}

/** Uses five consecutive ports, starting at `basePort`. */
export function defineStack(basePort: number, databaseUrl: string): Stack {
  const [apiPort, metroPort, previewPort, inboxPort, smtpPort] = [
    0, 1, 2, 3, 4,
  ].map(offset => basePort + offset);
  const apiUrl = `http://${HOST}:${apiPort}`;
  return {
    apiUrl,
    databaseUrl,
    inboxCommand: `maildev --silent --ip ${HOST} --smtp ${smtpPort} --web-ip ${HOST} --web ${inboxPort}`,
    inboxUrl: `http://${HOST}:${inboxPort}`,
    metroPort,
    previewPort,
    previewUrl: `http://${HOST}:${previewPort}`,
    serverVariables: {
      BIND_ADDRESS: `${HOST}:${apiPort}`,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: 'a-secret-for-loopback-servers-only',
      PUBLIC_URL: apiUrl,
      SMTP_URL: `smtp://${HOST}:${smtpPort}`,
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
      // Every request of the tests and the demo loader comes from one address.
      REQUESTS_PER_MINUTE: '1000000',
      SIGN_IN_REQUESTS_PER_HOUR: '1000000',
    },
  };
}
