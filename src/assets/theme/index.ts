export * from './layout';
export * from './palettes';
export * from './ThemeProvider';
export * from './typography';
