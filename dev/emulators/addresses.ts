/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-beckon';
export const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

/** One stack uses ten consecutive ports, starting with the app's. */
export function getPorts(appPort: number) {
  return {
    app: appPort,
    auth: appPort + 1,
    firestore: appPort + 2,
    functions: appPort + 3,
    sampleFeed: appPort + 4,
    hub: appPort + 5,
    logging: appPort + 6,
    firestoreWebsocket: appPort + 7,
    eventarc: appPort + 8,
    tasks: appPort + 9,
  };
}

export type Ports = ReturnType<typeof getPorts>;

export interface EmulatorOrigins {
  auth: string;
  firestore: string;
  functions: string;
}

export function getEmulatorOrigins(host: string, ports: Ports): EmulatorOrigins {
  return {
    auth: `http://${host}:${ports.auth}`,
    firestore: `http://${host}:${ports.firestore}`,
    functions: `http://${host}:${ports.functions}`,
  };
}

export function getFunctionsBaseUrl(origins: EmulatorOrigins): string {
  return `${origins.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** Each preview has its own origin, and so its own session and SQLite database. */
export function getPreviewOrigin(preview: 'tv' | 'phone', appPort: number): string {
  return `http://${preview}.beckon.localhost:${appPort}`;
}
