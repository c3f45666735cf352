export * from './lineColors';
export * from './tokens';
export * from './useStyles';
export * from './useTheme';
