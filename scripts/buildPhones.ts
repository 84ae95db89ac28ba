import { availableParallelism } from 'node:os';

import { runExpo } from './runExpo';

// React Native ships no Hermes compiler for Linux on Arm, so there the bundles stay JavaScript.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const exportArgs = [
  'export',
  '--platform=ios',
  '--platform=android',
  '--output-dir=dist/phones',
  // By default Metro compiles on one of two cores.
  `--max-workers=${availableParallelism()}`,
  // Moves the debug tables out of the bytecode, as Gradle's release build does.
  '--source-maps',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
];

runExpo(exportArgs, {}).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
