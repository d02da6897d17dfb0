// Fails if an exported phone bundle holds a module from dev/. Usage: checkBundles.mjs DIRECTORY
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

for (const platform of ['ios', 'android']) {
  const directory = path.join(process.argv[2], '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter(name => name.endsWith('.map'))
    .flatMap(
      name =>
        JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
    );

  assert.ok(
    sources.includes('/src/App.jsx'),
    `The ${platform} source map lacks /src/App.jsx`,
  );
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  assert.deepEqual(
    devSources,
    [],
    `The ${platform} bundle holds modules from dev/`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
