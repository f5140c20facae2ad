// Exports the production Hermes bundles for Android and Apple devices, and checks their size and their sources.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_MB = 9;
const DEV_SOURCE_PATTERN = /^\/?(dev|tests|bench)\/|^\/?src\/.*\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Value;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Confirms that the source paths have the form that DEV_SOURCE_PATTERN expects.
  if (!sources.some((source) => /^\/?src\/register-app\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/register-app.tsx`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

  const sizeMb = fs.statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB (target ${MAX_BUNDLE_MB} MB), no dev or test sources`);
  if (sizeMb > MAX_BUNDLE_MB) throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`);
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
});

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
