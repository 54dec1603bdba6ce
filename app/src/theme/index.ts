export * from './appearance';
export * from './large-text';
export * from './metrics';
export * from './palette';
export * from './text-scale';
export * from './tints';
