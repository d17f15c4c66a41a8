import { expo } from './expo.js';

await expo(['start']);
