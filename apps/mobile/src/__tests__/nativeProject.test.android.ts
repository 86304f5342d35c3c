import { expect, it } from '@jest/globals';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MODULES, prebuiltFiles } from '@/testing/prebuild';

/** Gradle merges these into the app's own. */
function libraryManifests(): string[] {
  return readdirSync(MODULES)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(join(MODULES, name)).map((inner) => join(name, inner))
        : name,
    )
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

const [manifest, gradle] = prebuiltFiles(
  'android',
  'app/src/main/AndroidManifest.xml',
  'app/build.gradle',
);

it('the Android project has no background location, microphone, tracking or backup', () => {
  const entries = [manifest, ...libraryManifests()].flatMap(
    (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [],
  );
  const nameOf = (entry: string) => /name="[\w.]*?(\w+)"/.exec(entry)?.[1];
  const permissions = new Set(entries.map(nameOf));
  for (const entry of entries)
    if (entry.includes('tools:node="remove"'))
      permissions.delete(nameOf(entry));

  expect([...permissions].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="yvo"');
});

it('a release bundles afresh each time, so that its API_URL is checked each time', () => {
  expect(gradle).toMatch(/createBundle.*\s+outputs.upToDateWhen { false }/);
});
