/** Key prefixes in `localStorage`. */
export const STORAGE_PREFIXES = {
  phoneState: 'phone:',
  storage: 'storage:',
  secureStorage: 'secure:',
} as const;
