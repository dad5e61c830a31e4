export type Clock = {
  /** Unix milliseconds. */
  getNow(): number;
};
