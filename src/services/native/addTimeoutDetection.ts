import axios, { AxiosError, type AxiosAdapter } from 'axios';

/**
 * Gives the code `ETIMEDOUT` to a network error that arrives after `config.timeout`. On Android, React Native
 * sets OkHttp's call timeout but does not recognize its exception, so XMLHttpRequest emits `error`, not `timeout`.
 */
export function addTimeoutDetection(adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const deadlineMs = config.timeout ? Date.now() + config.timeout : Infinity;
    try {
      return await adapter(config);
    } catch (error) {
      if (
        axios.isAxiosError(error) &&
        error.code === AxiosError.ERR_NETWORK &&
        Date.now() >= deadlineMs
      ) {
        throw AxiosError.from(error, AxiosError.ETIMEDOUT, config);
      }
      throw error;
    }
  };
}
