export * from './attitude';
export * from './frame';
export * from './reports';
export * from './status';
