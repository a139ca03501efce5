export const FREE_CLIENT_LIMIT = 10;

/** How many more clients can be created. `clientCount` excludes deleted clients. */
export function countRemainingClients(clientCount: number, isSubscribed: boolean): number {
  return isSubscribed ? Infinity : Math.max(0, FREE_CLIENT_LIMIT - clientCount);
}
