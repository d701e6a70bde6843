const untilTestEnds = [];
const untilFileEnds = [];
let current = untilFileEnds;

/** Undoes something when the test ends, or when the file does if it was made in `beforeAll`. */
export function cleanUpLater(step) {
  current.push(step);
}

async function undo(steps) {
  while (steps.length > 0) {
    await steps.pop()();
  }
}

beforeEach(() => {
  current = untilTestEnds;
});
afterEach(() => {
  current = untilFileEnds;
  return undo(untilTestEnds);
});
afterAll(() => undo(untilFileEnds));
