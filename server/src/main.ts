import { describeFailure } from './cli/output';
import { buildProgram } from './program';

buildProgram()
  .parseAsync()
  .catch(error => {
    process.stderr.write(`error: ${describeFailure(error)}\n`);
    process.exitCode = 1;
  });
