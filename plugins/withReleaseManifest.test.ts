import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';
import withReleaseManifest from './withReleaseManifest';

let projectRoot: string;

beforeEach(async () => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'release-manifest-'));
  const config = withReleaseManifest({ name: 'Test', slug: 'test' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterEach(() => {
  rmSync(projectRoot, { recursive: true });
});

test('removes both network permissions in the release manifest', async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
  );

  expect(manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.ACCESS_NETWORK_STATE', 'tools:node': 'remove' } },
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ]);
});

test('writes to the release source set only', () => {
  expect(readdirSync(path.join(projectRoot, 'android/app/src'))).toEqual(['release']);
});
