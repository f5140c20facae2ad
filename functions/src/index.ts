export * from './admin';
export * from './displays';
export * from './news';
export * from './pairing';
export * from './reports';
export * from './speech';
export * from './tickets';
