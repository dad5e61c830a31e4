import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { FakeRequest, FakeServer } from "../fakes/FakeHttp";

const CORS_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-allow-headers": "authorization, accept",
  "access-control-expose-headers": "retry-after",
};

/** Serves a fake over real HTTP on a free loopback port. */
export const serveOnLoopback = async (fake: FakeServer) => {
  const server = createServer(async (request, response) => {
    if (request.method === "OPTIONS") return response.writeHead(204, CORS_HEADERS).end();
    const outcome = await fake.handleRequest({
      url: new URL(request.url ?? "/", "http://127.0.0.1"),
      headers: request.headers as FakeRequest["headers"],
    });
    if (outcome === "disconnect") request.socket.destroy();
    else if (outcome !== "timeout")
      response.writeHead(outcome.status, { ...CORS_HEADERS, ...outcome.headers }).end(outcome.body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
};
