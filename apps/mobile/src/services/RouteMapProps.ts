// SCAFFOLD
export interface RouteMapProps {}
