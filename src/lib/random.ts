export type Random = {
  /** Returns a number in [minimum, maximum). */
  getNumber(minimum: number, maximum: number): number;
  /** Returns an integer in [minimum, maximum]. */
  getInteger(minimum: number, maximum: number): number;
  /** Returns true with the given probability. */
  getBoolean(probability: number): boolean;
  /** Returns -1 or 1. */
  getSign(): number;
  pickItem<Item>(items: readonly Item[]): Item;
};

/** 2^32 divided by the golden ratio. It is odd, so the counter visits every 32-bit value. */
const COUNTER_INCREMENT = 0x9e3779b9;

/** The MurmurHash3 finaliser: each input bit affects every output bit. */
function mixBits(value: number): number {
  const firstRound = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const secondRound = Math.imul(firstRound ^ (firstRound >>> 13), 0xc2b2ae35);
  return (secondRound ^ (secondRound >>> 16)) >>> 0;
}

/** The state is a 32-bit integer, so every JavaScript engine yields the same sequence. */
export function createRandom(seed: number): Random {
  let counter = mixBits(seed);

  function getNumber(minimum: number, maximum: number): number {
    counter = (counter + COUNTER_INCREMENT) | 0;
    return minimum + (mixBits(counter) / 2 ** 32) * (maximum - minimum);
  }

  function getInteger(minimum: number, maximum: number): number {
    return Math.floor(getNumber(minimum, maximum + 1));
  }

  return {
    getNumber,
    getInteger,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    getSign: () => getInteger(0, 1) * 2 - 1,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
