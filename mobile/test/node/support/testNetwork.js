/**
 * The network between one phone and the server, as an axios adapter that wraps
 * `deliverRequest(request)`. It logs every request and applies faults, which are
 * functions from `(request, deliver)` to a response (see networkFaults.js).
 */
export function createTestNetwork({ clock, deliverRequest }) {
  const pendingFaults = [];
  const activeRequests = new Set();

  function takeFault(request) {
    const index = pendingFaults.findIndex(({ matches }) => matches(request));
    if (index === -1) return network.defaultFault;
    return pendingFaults.splice(index, 1)[0].fault;
  }

  async function transmitRequest(request) {
    if (!network.isConnected) throw new Error("Network Error");
    const deliver = () => deliverRequest(request);
    const fault = takeFault(request);
    return fault ? fault(request, deliver) : deliver();
  }

  const network = {
    requests: [],
    maxConcurrentRequests: 0,
    isConnected: true,
    // Applies to every request that no injected fault matches.
    defaultFault: null,

    /** Applies `fault` once, to the next request that `matches`. */
    injectFault(fault, matches = () => true) {
      pendingFaults.push({ fault, matches });
    },

    clearFaults() {
      pendingFaults.length = 0;
      network.defaultFault = null;
    },

    adapter(config) {
      const request = {
        ...describeRequest(config),
        index: network.requests.length,
        startedAt: clock.now(),
      };
      network.requests.push(request);
      activeRequests.add(request);
      network.maxConcurrentRequests = Math.max(
        network.maxConcurrentRequests,
        activeRequests.size,
      );

      return new Promise((resolve, reject) => {
        config.signal.addEventListener("abort", () => {
          activeRequests.delete(request);
          reject(new Error("Request aborted"));
        });
        transmitRequest(request)
          .finally(() => activeRequests.delete(request))
          .then(resolve, reject);
      });
    },
  };
  return network;
}

export function isWriteRequest(request) {
  return request.idempotencyKey !== undefined;
}

export function isUploadRequest(request) {
  return request.chunk !== null;
}

function describeRequest(config) {
  const { method, url, headers, data } = config;
  return {
    config,
    method: method.toUpperCase(),
    url,
    entryId: url.split("/")[2],
    idempotencyKey: headers.get("Idempotency-Key"),
    json: typeof data === "string" ? JSON.parse(data) : null,
    chunk: headers.has("Upload-Offset")
      ? {
          offset: Number(headers.get("Upload-Offset")),
          byteLength: data.byteLength,
        }
      : null,
  };
}
