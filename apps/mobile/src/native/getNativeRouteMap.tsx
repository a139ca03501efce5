// SCAFFOLD
export function getNativeRouteMap(): null {
  return null;
}
