import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { decode } from './decodeSound';
import { soundOfWav } from './decodeWav';

const USAGE = `Usage: npm run -s decode -- FILE.wav...

Reads the Morse in each file, and prints one line for it:
{"text": "PARIS", "wpm": 15.1}`;

function decodeFile(file: string): boolean {
  try {
    // npm runs scripts from the project's root, and notes where it was called.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
    const { text, wpm } = decode(soundOfWav(bytes));
    console.log(
      `{"text": ${JSON.stringify(text)}, "wpm": ${wpm && Number(wpm.toFixed(1))}}`,
    );
    return true;
  } catch (error) {
    console.error(`Cannot decode ${file}: ${(error as Error).message}`);
    return false;
  }
}

const { values, positionals: files } = parseArgs({
  strict: false,
  options: { help: { type: 'boolean', short: 'h' } },
});
const [unknown] = Object.keys(values);
if (values.help) {
  console.log(USAGE);
} else if (unknown || files.length === 0) {
  console.error(unknown ? `Unknown option: ${unknown}\n${USAGE}` : USAGE);
  process.exitCode = 2;
} else if (files.map(decodeFile).includes(false)) {
  process.exitCode = 1;
}
