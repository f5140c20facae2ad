import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

let speechModule;

beforeAll(() => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'tvos', '--json'];
  const { modules } = JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
  speechModule = modules.find((module) => module.packageName === 'expo-speech');
});

function readPodFiles(extension) {
  const [{ podspecDir }] = speechModule.pods;
  const fileNames = fs.readdirSync(podspecDir).filter((fileName) => fileName.endsWith(extension));
  return fileNames.map((fileName) => fs.readFileSync(path.join(podspecDir, fileName), 'utf8')).join('\n');
}

// `pod install` skips a resolved pod whose podspec lacks the target's platform.
test('autolinking resolves expo-speech to a podspec that supports tvOS', () => {
  expect(readPodFiles('.podspec')).toMatch(/:tvos => '[\d.]+'/);
});

test('expo-speech imports only frameworks that tvOS has', () => {
  const imports = new Set(readPodFiles('.swift').match(/(?<=^import )\w+/gm));

  expect(imports).toEqual(new Set(['AVFoundation', 'ExpoModulesCore']));
});
