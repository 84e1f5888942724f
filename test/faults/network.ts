/** What lies between the devices and the cluster. It sends each request to a random process. */
export function createNetwork(cluster, random) {
  const delayedRequests = [];
  const network = {
    /** The fraction of writes whose response is lost. */
    dropFraction: 0,
    /** The fraction of writes that fail on the device, and reach a server in `deliverDelayedRequests`. */
    delayFraction: 0,
    /** `METHOD path` of each request that got status 500. */
    internalErrors: [],
    fetch: fetchWithFaults,
    openSocket: (url) => new WebSocket(chooseUrl(url)),
    deliverDelayedRequests: () => Promise.all(delayedRequests.splice(0).map(sendRequest)),
    subscribeToChanges: () => () => undefined,
  };

  function chooseUrl(url) {
    const { processes } = cluster;
    const { pathname, search } = new URL(url);
    return processes[Math.floor(random() * processes.length)].url + pathname + search;
  }

  async function sendRequest({ url, init }) {
    const response = await fetch(chooseUrl(url), init);
    if (response.status === 500)
      network.internalErrors.push(`${init.method} ${new URL(url).pathname}`);
    return response;
  }

  async function fetchWithFaults(url, init) {
    if (init.method === 'GET') return sendRequest({ url, init });
    if (random() < network.delayFraction) {
      delayedRequests.push({ url, init });
      throw new TypeError('Network request failed');
    }
    const response = await sendRequest({ url, init });
    if (random() < network.dropFraction) throw new TypeError('Network request failed');
    return response;
  }

  return network;
}
