import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line with these variables, on any OS, and ends this process if it fails. */
export async function expo(args, variables = {}) {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', ...variables };
  const child = spawn(process.execPath, [CLI, ...args, ...process.argv.slice(2)], { stdio: 'inherit', env });
  process.on('SIGTERM', () => child.kill());
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(code ?? 1);
}
