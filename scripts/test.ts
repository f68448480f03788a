import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { JSONReport } from '@playwright/test/reporter';

import { installChromiumIfMissing } from './installChromium';
import { buildWeb, runTool } from './tools';

interface Tally {
  readonly passed: number;
  /** A test that was skipped, or passed only when retried, counts here. */
  readonly failed: number;
}

type JestReport = Record<
  'numTotalTests' | 'numPassedTests' | 'numRuntimeErrorTestSuites',
  number
>;

/** Runs a suite that writes a JSON report to the file that it is given. */
function tally<Report>(
  run: (reportFile: string) => boolean,
  count: (report: Report) => Tally,
): Tally {
  const folder = mkdtempSync(join(tmpdir(), 'morse-tests-'));
  const file = join(folder, 'report.json');
  const succeeded = run(file);
  const { passed, failed } = existsSync(file)
    ? count(JSON.parse(readFileSync(file, 'utf8')) as Report)
    : { passed: 0, failed: 1 };
  rmSync(folder, { recursive: true });
  // A runner can fail outside any test, as when a file does not compile.
  return { passed, failed: succeeded ? failed : Math.max(1, failed) };
}

/** The long real-time runs, in place of everything else. */
const soak = process.argv.includes('--soak');

installChromiumIfMissing();
buildWeb();

const unit = soak
  ? { passed: 0, failed: 0 }
  : tally<JestReport>(
      (file) => runTool('jest', ['--ci', '--json', `--outputFile=${file}`]),
      ({ numTotalTests, numPassedTests, numRuntimeErrorTestSuites }) => ({
        passed: numPassedTests,
        failed: numTotalTests - numPassedTests + numRuntimeErrorTestSuites,
      }),
    );

const browser = tally<JSONReport>(
  (file) =>
    runTool(
      'playwright',
      ['test', `--project=${soak ? 'soak' : 'quick'}`, '--reporter=list,json'],
      {
        PLAYWRIGHT_JSON_OUTPUT_FILE: file,
      },
    ),
  ({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky + stats.skipped,
  }),
);

const failed = unit.failed + browser.failed;
console.log(`\n${unit.passed + browser.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
