import { cpSync } from 'node:fs';
import { expo } from './expo.js';

// dev/ is a project root of its own, and Expo serves only a public folder inside the root.
cpSync('public', 'dev/public', { recursive: true });
await expo(['start', 'dev', '--web'], { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_METRO_LAZY: '1' });
