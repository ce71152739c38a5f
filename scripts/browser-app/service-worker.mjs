import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes the service worker that stores every file of `folder`. It stores no answer of the API or the base map. */
export const writeServiceWorker = async (folder) => {
  // If the server is upgraded while a browser is storing the app, a digest fails and that mixed copy is never used.
  const withDigest = (entry) => ({
    ...entry,
    integrity: `sha256-${createHash('sha256')
      .update(readFileSync(join(folder, entry.url)))
      .digest('base64')}`,
  });
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz}', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 50e6,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    manifestTransforms: [(entries) => ({ manifest: entries.map(withDigest) })],
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|basemap)\//, /^[^?]*\./],
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
};
