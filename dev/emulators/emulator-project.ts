import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { SAMPLE_FEED_SOURCE } from '../sample-feed';
import { FUNCTIONS_REGION, LOOPBACK_HOST, type Ports } from './addresses';
import { getRuntimeDirectory, ROOT_DIRECTORY } from './paths';

function readRootFile(relativePath: string): string {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function buildFirebaseConfig(host: string, ports: Ports) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

export function getVoicesDirectory(ports: Ports): string {
  return process.env.VOICES_DIRECTORY ?? path.join(getRuntimeDirectory(ports), 'voices');
}

function buildFunctionsEnv(ports: Ports): string {
  const variables = {
    FUNCTIONS_REGION,
    WARM_INSTANCE_COUNT: 0,
    ORGANISATION_CREATOR_EMAILS: '*',
    NEWS_FEED_URL: `http://${LOOPBACK_HOST}:${ports.sampleFeed}/feed.xml`,
    NEWS_FEED_SOURCE: SAMPLE_FEED_SOURCE,
    VOICES_DIRECTORY: getVoicesDirectory(ports),
  };
  return Object.entries(variables)
    .map(([name, value]) => `${name}='${value}'\n`)
    .join('');
}

/** Builds the functions, and returns the files of the Firebase project that the emulators run. */
function buildProjectFiles(host: string, ports: Ports): { filePath: string; content: string }[] {
  execFileSync('npm', ['run', '--silent', 'build', '--workspace', 'functions'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  const { dependencies } = JSON.parse(readRootFile('functions/package.json')) as { dependencies: object };
  const files = {
    'firebase.json': JSON.stringify(buildFirebaseConfig(host, ports)),
    'firestore.rules': readRootFile('firestore.rules'),
    'functions/package.json': JSON.stringify({ main: 'index.js', dependencies }),
    'functions/index.js': readRootFile('dev/emulators/functions-entry.js'),
    'functions/bundle.js': readRootFile('functions/lib/index.js'),
    'functions/.env.local': buildFunctionsEnv(ports),
  };
  return Object.entries(files).map(([name, content]) => ({
    filePath: path.join(getRuntimeDirectory(ports), name),
    content,
  }));
}

export function writeEmulatorProject(host: string, ports: Ports): void {
  for (const { filePath, content } of buildProjectFiles(host, ports)) {
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
  }
}

/** Returns whether the emulators on `ports` were started with the current functions and rules. */
export function isEmulatorProjectCurrent(host: string, ports: Ports): boolean {
  return buildProjectFiles(host, ports).every(
    ({ filePath, content }) => fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') === content,
  );
}
