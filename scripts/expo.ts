// Expo's command line, offline and without telemetry, in any shell.
import { runTool } from './tools';

process.exitCode = runTool('expo', process.argv.slice(2)) ? 0 : 1;
