import { AxiosError, isAxiosError } from "axios";

/** axios reports a timeout with one of two codes, depending on its adapter. */
export const isTimeoutError = (error: unknown): boolean =>
  isAxiosError(error) && (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT);
