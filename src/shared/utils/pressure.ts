export const HPA_PER_INHG = 33.86389;
