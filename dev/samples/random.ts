export type Random = ReturnType<typeof createRandom>;

const UINT32_RANGE = 2 ** 32;

/** Returns a pseudorandom generator whose sequence depends only on `seed`. */
export function createRandom(seed: number) {
  let state = Math.abs(Math.trunc(seed)) % UINT32_RANGE;

  /** Returns a number from 0 to below 1, from a full-period linear congruential generator. */
  function getFraction(): number {
    state = (state * 1_664_525 + 1_013_904_223) % UINT32_RANGE;
    return state / UINT32_RANGE;
  }

  /** Both `minimum` and `maximum` are inclusive. */
  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[getInteger(0, elements.length - 1)];
    if (element === undefined) {
      throw new Error('elements must not be empty.');
    }
    return element;
  }

  function createHexWord(): string {
    return (getFraction() * UINT32_RANGE).toString(16).padStart(8, '0');
  }

  /** The first word is the generator's state, so no id repeats within its period. */
  function createUuid(): string {
    const hex = createHexWord() + createHexWord() + createHexWord() + createHexWord();
    return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');
  }

  return {
    getFraction,
    getInteger,
    pickElement,
    createUuid,
    hasOccurred: (probability: number) => getFraction() < probability,
  };
}
