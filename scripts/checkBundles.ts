import { readdirSync, readFileSync, statSync } from 'node:fs';
import { invariant } from 'es-toolkit';
import { z } from 'zod';

const MAX_BUNDLE_BYTES = 7_000_000;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

for (const platform of ['android', 'ios']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  invariant(bundleName, `${directory} has no Hermes bundle`);
  const bundlePath = `${directory}/${bundleName}`;

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  invariant(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  invariant(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(', ')}`);

  const { size } = statSync(bundlePath);
  invariant(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle has ${size} bytes, above ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes, nothing from dev/`);
}
