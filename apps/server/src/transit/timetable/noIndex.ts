/** The value of an optional index that refers to nothing. */
export const NO_INDEX = -1;
