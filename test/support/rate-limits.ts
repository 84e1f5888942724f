/** Sets every rate limit counter that `user` has started, since hundreds of requests would be slow. */
export function setRateLimitUsage(server, user, usedCount) {
  return server.db
    .updateTable('rateLimitCounters')
    .set({ usedCount })
    .where('key', '=', user.id)
    .execute();
}
