import {execFileSync} from 'child_process';
import path from 'path';

const FOLDERS = {linux: 'linux64-bin', darwin: 'osx-bin'};

/** Compiles a script to Hermes bytecode, as Xcode's build does. */
export const compileForHermes = (script, output) =>
  execFileSync(
    path.join(
      'node_modules/hermes-compiler/hermesc',
      FOLDERS[process.platform],
      'hermesc',
    ),
    [...['-emit-binary', '-w', '-O'], ...['-out', output, script]],
  );
