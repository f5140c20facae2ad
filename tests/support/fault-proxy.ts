import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../dev/emulators/addresses';
import { test as appTest } from './e2e-fixtures';
import { testPorts } from './test-ports';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const FIRESTORE_PATH_PATTERN = /^\/(google\.firestore\.|v1\/projects\/)/;

const isHealthCheck = (url) => url.endsWith(':batchGet');

function shiftReadTime(body, offsetMs) {
  return body.replace(
    /"readTime":\s*"([^"]+)"/,
    (_match, readTime) => `"readTime":"${new Date(Date.parse(readTime) + offsetMs).toISOString()}"`,
  );
}

/** The link to the loopback server on `port`. `rewriteBody(url)` may return a function that edits a response. */
function createLink(port, rewriteBody = (_url) => null) {
  const exchanges = new Map();
  let fault = null;

  const resetResponse = (response) => response.socket?.resetAndDestroy();

  async function relayResponse(request, upstreamResponse, response, exchange) {
    const editBody = rewriteBody(request.url);
    const chunks = editBody ? [editBody(await readText(upstreamResponse))] : upstreamResponse;
    const headers = { ...upstreamResponse.headers };
    for (const name of ['connection', 'content-length', 'transfer-encoding']) delete headers[name];
    if (!exchange.isDropped) response.writeHead(upstreamResponse.statusCode, headers);
    for await (const chunk of chunks) if (!exchange.isDropped) response.write(chunk);
    if (!exchange.isDropped) response.end();
  }

  function forwardRequest(request, response) {
    if (fault === 'refuse' || fault === 'reset') return resetResponse(response);
    const exchange = { isDropped: fault === 'drop', isForwarded: fault === null, url: request.url };
    exchanges.set(response, exchange);
    response.on('close', () => exchanges.delete(response));
    if (exchange.isDropped) return;

    const { method, url: path, headers } = request;
    const upstreamHeaders = { ...headers, 'accept-encoding': 'identity' };
    const upstreamRequest = http.request({
      host: LOOPBACK_HOST,
      port,
      method,
      path,
      headers: upstreamHeaders,
      agent: false,
    });
    const handleError = () => exchange.isDropped || response.destroy();
    upstreamRequest.on('response', (upstream) =>
      relayResponse(request, upstream, response, exchange).catch(handleError),
    );
    upstreamRequest.on('error', handleError);
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
  }

  function setFault(nextFault) {
    fault = nextFault;
    for (const [response, exchange] of exchanges) {
      if (fault === 'drop') exchange.isDropped = true;
      // After a drop, a retransmitted request is reset. A stream that only waits stays silent for ever.
      else if (fault === 'reset' || !exchange.isForwarded) resetResponse(response);
    }
  }

  const listOpenUrls = () => [...exchanges.values()].filter(({ isDropped }) => !isDropped).map(({ url }) => url);
  return { forwardRequest, setFault, listOpenUrls };
}

async function startServer(handleRequest) {
  const server = http.createServer({ requestTimeout: 0, keepAliveTimeout: 0 }, handleRequest);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server;
}

/** Starts a proxy in front of each test emulator. */
async function startFaultProxy() {
  let serverClockOffsetMs = 0;
  const rewriteHealthCheck = (url) => (isHealthCheck(url) ? (body) => shiftReadTime(body, serverClockOffsetMs) : null);
  const links = {
    app: createLink(testPorts.app),
    auth: createLink(testPorts.auth),
    firestore: createLink(testPorts.firestore, rewriteHealthCheck),
    functions: createLink(testPorts.functions),
  };

  // Firestore shares the app's origin: Chromium does not abort a CORS preflight, and dropped ones would use up the
  // connections to a second origin.
  const servers = await Promise.all([
    startServer((request, response) =>
      links[FIRESTORE_PATH_PATTERN.test(request.url) ? 'firestore' : 'app'].forwardRequest(request, response),
    ),
    startServer(links.auth.forwardRequest),
    startServer(links.functions.forwardRequest),
  ]);
  const [appPort, authPort, functionsPort] = servers.map((server) => server.address().port);
  const origins = {
    auth: `http://${LOOPBACK_HOST}:${authPort}`,
    functions: `http://${LOOPBACK_HOST}:${functionsPort}`,
  };

  function routeEmulators(page) {
    return page.addInitScript((proxyOrigins) => {
      window.beckonEmulatorOrigins = { ...proxyOrigins, firestore: window.location.origin };
    }, origins);
  }

  return {
    /** Spread into the options of `openTv` or `openPhone`. */
    appOptions: { appPort, preparePage: routeEmulators },
    /**
     * `refuse` fails new requests and leaves open ones alone. `reset` also resets the open ones. `drop` forwards
     * nothing and raises no error. Without `emulatorNames`, it applies to all three emulators.
     */
    setFault(fault, emulatorNames = EMULATOR_NAMES) {
      emulatorNames.forEach((name) => links[name].setFault(fault));
    },
    clearFaults() {
      EMULATOR_NAMES.forEach((name) => links[name].setFault(null));
    },
    /** Shifts the server time that health checks report, to match a page clock that was advanced. */
    setServerClockOffset(offsetMs) {
      serverClockOffsetMs = offsetMs;
    },
    /** Whether the emulator is about to answer a health check. */
    hasOpenHealthCheck: () => links.firestore.listOpenUrls().some(isHealthCheck),
    stopProxy() {
      for (const server of servers) server.close().closeAllConnections();
    },
  };
}

/** The end-to-end `test` with a `faultProxy` fixture. */
export const test = appTest.extend({
  faultProxy: async ({}, use) => {
    const proxy = await startFaultProxy();
    await use(proxy);
    proxy.stopProxy();
  },
});
