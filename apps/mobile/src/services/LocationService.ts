// SCAFFOLD
export interface LocationService {}
