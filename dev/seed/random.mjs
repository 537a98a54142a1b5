import { hash } from 'node:crypto';

/** Returns a generator whose sequence depends only on the string `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function getNumber(minimum, maximum) {
    drawCount += 1;
    const digest = hash('sha256', `${seed}:${drawCount}`, 'buffer');
    return minimum + (digest.readUInt32BE() / 2 ** 32) * (maximum - minimum);
  }

  function getInteger(minimum, maximum) {
    return Math.floor(getNumber(minimum, maximum + 1));
  }

  return {
    getNumber,
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
