export * from './analysis';
export * from './backup';
export * from './catalog';
export * from './diary';
export * from './report';
