import { join } from 'node:path';
import { compileFunction } from 'node:vm';

import { buildSync } from 'esbuild';

// As one script it is half again as fast: tsx puts a getter behind every import.
const [{ text }] = buildSync({
  entryPoints: [join(__dirname, 'decodeCommand.ts')],
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles;
compileFunction(text, ['require'])(require);
