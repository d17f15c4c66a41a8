import { readFileSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';
import { expo } from './expo.js';

await expo(['export', '--platform', 'web'], { EXPO_OFFLINE: '1' });

const REGISTER = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;
writeFileSync('dist/index.html', readFileSync('dist/index.html', 'utf8').replace('</body>', `${REGISTER}</body>`));

// There is no skipWaiting: an update takes over once every tab has closed, so it never interrupts unsaved work.
const { count, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  globIgnores: ['**/LICENSE*', 'metadata.json'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: '/index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`Wrote dist/, with ${count} files kept for offline use.`);
