import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'lotwire-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Returns the path of a new file that is deleted when the process exits. */
export async function writeTemporaryFile(name, bytes) {
  const path = join(mkdtempSync(join(rootDirectory, 'file-')), name);
  await writeFile(path, Buffer.from(bytes));
  return path;
}
