import { runExpoExport } from './runExpo';

// React Native ships no Hermes compiler for Linux on Arm, so there the bundles stay JavaScript.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const exportArgs = [
  '--platform=ios',
  '--platform=android',
  '--output-dir=dist/phones',
  // Moves the debug tables out of the bytecode, as Gradle's release build does.
  '--source-maps',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
];

runExpoExport(exportArgs).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
