export const CREATE_FLIGHT_TABLES: string[] = [];
