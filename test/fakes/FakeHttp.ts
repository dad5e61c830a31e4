import axios, { AxiosError, AxiosHeaders, type AxiosInstance, type InternalAxiosRequestConfig } from "axios";

export type FakeRequest = { url: URL; headers: Record<string, string | undefined> };

export type FakeResponse = { status: number; headers?: Record<string, string>; body: string | Uint8Array };

/** "timeout" never answers, and "disconnect" fails as a dropped connection does. */
export type FakeOutcome = FakeResponse | "timeout" | "disconnect";

export type FakeServer = {
  latencyMs: number;
  handleRequest(request: FakeRequest): FakeOutcome | Promise<FakeOutcome>;
};

const delay = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

const convertBody = (body: FakeResponse["body"], config: InternalAxiosRequestConfig): string | ArrayBuffer => {
  if (config.responseType !== "arraybuffer") return typeof body === "string" ? body : new TextDecoder().decode(body);
  return Uint8Array.from(typeof body === "string" ? new TextEncoder().encode(body) : body).buffer;
};

/** An axios instance whose adapter asks `server`, and fails the way the XMLHttpRequest adapter does on a phone. */
export const createFakeHttp = (baseURL: string, server: FakeServer, isOnline: () => boolean): AxiosInstance =>
  axios.create({
    baseURL,
    adapter: async (config) => {
      const request: FakeRequest = {
        url: new URL(axios.getUri(config)),
        headers: Object.fromEntries([...config.headers].map(([name, value]) => [name.toLowerCase(), String(value)])),
      };
      const outcome = isOnline() ? await server.handleRequest(request) : "disconnect";

      if (outcome === "timeout") {
        await delay(config.timeout || Number.MAX_SAFE_INTEGER);
        throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
      }
      await delay(server.latencyMs);
      if (outcome === "disconnect") throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

      const { status, headers, body } = outcome;
      const response = {
        status,
        statusText: "",
        headers: new AxiosHeaders(headers),
        data: convertBody(body, config),
        config,
      };
      if (config.validateStatus?.(status) ?? true) return response;
      throw new AxiosError(
        `Request failed with status code ${status}`,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    },
  });
