export { ServicesProvider, useServices } from './ServicesProvider';
export type * from './types';
