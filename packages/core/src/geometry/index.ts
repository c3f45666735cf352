export * from './distance';
export * from './getBounds';
