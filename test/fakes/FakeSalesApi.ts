import type { Clock } from "../../src/Device/Clock";
import type { FakeServer } from "./FakeHttp";

export const createFakeSalesApi = (_clock: Clock): FakeServer => ({
  latencyMs: 0,
  handleRequest: () => ({ status: 401, body: "" }),
});
