export const CREATE_REGION_TABLE: string[] = [];
