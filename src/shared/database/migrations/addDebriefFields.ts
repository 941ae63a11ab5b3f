export const ADD_DEBRIEF_FIELDS: string[] = [];
