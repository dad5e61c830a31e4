/** A 32-bit FNV-1a hash of `text`, for use as a seed. */
export const createSeed = (text: string): number => {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
};

/** A uniform value in [0, 1) that depends only on `seed` and the integer `index`. */
export const sampleUniform = (seed: number, index: number): number => {
  let hash = seed ^ Math.imul(index, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
};

/** Value noise in [-1, 1): independent at integer values of `position` and linear between them. */
export const sampleNoise = (seed: number, position: number): number => {
  const index = Math.floor(position);
  const start = sampleUniform(seed, index);
  return 2 * (start + (sampleUniform(seed, index + 1) - start) * (position - index)) - 1;
};

/** The item at `index` modulo the length of `items`. */
export const getCyclicItem = <Item>(items: readonly Item[], index: number): Item => {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
};

export const sampleItem = <Item>(items: readonly Item[], seed: number, index: number): Item =>
  getCyclicItem(items, Math.floor(sampleUniform(seed, index) * items.length));
