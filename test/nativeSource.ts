import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * An installed package's Swift or Kotlin, without its comments. The stand-ins
 * take their faults from it, so a patch that is not applied fails a test.
 */
export const nativeSource = (path: string) =>
  readFileSync(join(__dirname, '../node_modules', path), 'utf8').replace(
    /\/\/.*/g,
    '',
  );
