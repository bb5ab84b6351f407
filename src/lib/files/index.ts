export { createFileName } from './createFileName';
export { pickTextFile } from './pickTextFile';
export type { PickTextFileResult } from './pickTextFile';
