import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

export function seededDice(seed) {
  const generator = mersenne(seed);
  const next = () => uniformFloat32(generator);
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  const pick = list => list[between(0, list.length - 1)];
  return {
    next,
    between,
    pick,
    chance: probability => next() < probability,
    /** From `[weight, value]` pairs. */
    weighted: pairs =>
      pick(pairs.flatMap(([weight, value]) => Array(weight).fill(value))),
  };
}
