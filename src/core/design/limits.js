export const MAX_NODES = 500;
export const MAX_LOAD_VA = 100_000;
export const MAX_LENGTH_FT = 100_000;
export const MAX_FIXTURES = 99;
export const MAX_NAME_LENGTH = 200;
export const MAX_CIRCUIT_NUMBER_LENGTH = 60;
export const MAX_LABEL_LENGTH = 40;

export const MEGABYTE = 1024 * 1024;
export const MAX_PLAN_MEGABYTES = 50;
export const MAX_DESIGN_FILE_MEGABYTES = 40;
