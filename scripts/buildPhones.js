import { expo } from './expo.js';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist-phones', ...bytecode], { EXPO_OFFLINE: '1' });
