import { simulate } from './simulate';

function fail(message) {
  process.exitCode = 1;
  process.stderr.write(`${message}\n`);
}

/** Prints how many actions the seeds put through, or the first failure. */
async function runSeeds([first, last]) {
  let actions = 0;
  for (let seed = first; seed <= last; seed++) {
    const reportStall = () => fail(`Seed ${seed} waits for ever.`);
    process.once('beforeExit', reportStall);
    actions += (
      await simulate(seed).finally(() => process.off('beforeExit', reportStall))
    ).verdicts.length;
  }
  process.stdout.write(`${actions}\n`);
}

runSeeds(process.argv.slice(2).map(Number)).catch(error => fail(error.message));
