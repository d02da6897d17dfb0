const { mkdir, mkdtemp, rm, writeFile } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { compileModsAsync, XML } = require('expo/config-plugins');

const { expo: appConfig } = require('../../app.json');
const withDataExtractionRules = require('../withDataExtractionRules');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication" />
</manifest>`;

let projectRoot;

const getSourcePath = name =>
  path.join(projectRoot, 'android/app/src/main', name);
const readXml = name => XML.readXMLAsync({ path: getSourcePath(name) });

beforeAll(async () => {
  projectRoot = await mkdtemp(path.join(tmpdir(), 'diligo-plugin-'));
  await mkdir(getSourcePath('.'), { recursive: true });
  await writeFile(getSourcePath('AndroidManifest.xml'), MANIFEST);
  await compileModsAsync(withDataExtractionRules({ name: 'Diligo' }), {
    projectRoot,
    platforms: ['android'],
  });
});

afterAll(() => rm(projectRoot, { recursive: true }));

test('app.json applies the plugin', () => {
  expect(appConfig.plugins).toContain('./plugins/withDataExtractionRules');
});

test('the manifest references the rules', async () => {
  const { manifest } = await readXml('AndroidManifest.xml');

  expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
    '@xml/data_extraction_rules',
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the databases',
  async mode => {
    const rules = await readXml('res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][mode][0].exclude).toContainEqual({
      $: { domain: 'database', path: '.' },
    });
  },
);
