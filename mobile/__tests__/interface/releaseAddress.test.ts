import { readFileSync } from 'node:fs';
import { problemWith } from '../../../scripts/phone/releaseAddress';

const source = readFileSync(
  require.resolve('../../src/config/serverUrl.ts'),
  'utf8',
);
const withAddress = address =>
  problemWith(source.replace(/'https:.*'/, `'${address}'`));

test.each([
  ['https://waterops.example.org', /still an example/],
  ['https://example.com:8443', /still an example/],
  ['http://water.city.test', /https/],
  ['https://water.city.test/', /closing slash/],
  ['', /https/],
])('a release is not built for "%s"', (address, problem) => {
  expect(withAddress(address)).toMatch(problem);
});

test("a release is built for a city's own server", () => {
  expect(withAddress('https://water.city.test:8443/ops')).toBeNull();
});
