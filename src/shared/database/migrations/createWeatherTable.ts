export const CREATE_WEATHER_TABLE: string[] = [];
