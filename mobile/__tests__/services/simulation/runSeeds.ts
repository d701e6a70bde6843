import { simulate } from './simulate';

/** Prints how many actions the seeds put through, or the first failure. */
async function runSeeds([first, last]) {
  let actions = 0;
  for (let seed = first; seed <= last; seed++) {
    actions += (await simulate(seed)).verdicts.length;
  }
  process.stdout.write(`${actions}\n`);
}

runSeeds(process.argv.slice(2).map(Number)).catch(error => {
  process.exitCode = 1;
  process.stderr.write(`${error.message}\n`);
});
