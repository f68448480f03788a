// Plain JavaScript, because it runs before tsx is installed.
const { spawnSync } = require('node:child_process');

/** npm leaves out the build tools if NODE_ENV is "production". */
const npm = (command, stdio) =>
  spawnSync(`npm ${command} --include=dev`, { shell: true, stdio }).status;

// `npm ls` fails if a package is missing or at the wrong version.
if (npm('ls', 'ignore') !== 0) {
  console.log('Installing the packages. This takes a minute or two, once.');
  process.exitCode = npm('install', 'inherit') ?? 1;
}

// npm skips `postinstall` if told to ignore scripts, and a pull can bring a new patch.
if (!process.exitCode && npm('run postinstall', 'ignore') !== 0) {
  process.exitCode = npm('run postinstall', 'inherit') ?? 1;
}
