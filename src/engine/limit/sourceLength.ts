export const MIN_SOURCE_LENGTH = 20;
export const MAX_SOURCE_LENGTH = 20_000;
