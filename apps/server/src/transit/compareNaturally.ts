/** Orders digits by their value, so `9` precedes `10`. */
export const compareNaturally = new Intl.Collator('en', { numeric: true })
  .compare;
