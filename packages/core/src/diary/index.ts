export * from './amount';
export * from './fold-text';
export * from './limits';
export * from './local-date';
export * from './month';
export * from './rating';
export * from './records';
export * from './timestamp';
