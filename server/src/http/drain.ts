import type {Api} from './api';

/** Stops listening and lets the requests under way finish. Whoever is still connected after `graceMs` is cut off. */
export async function drain(api: Api, graceMs: number): Promise<void> {
  const {server} = api;
  // Closing ends only the connections that are idle now, and would keep the rest alive after their replies.
  const reaper = setInterval(() => server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await api.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}
