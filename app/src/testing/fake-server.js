import { AxiosError } from 'axios';
import { http } from '../services/api/http-client';

export const problem = (status, code) => ({ status, data: { status, code } });

/** Answers the app's calls with `answer(request)`; where that gives nothing, the network failed. */
export function fakeServer(answer) {
  const requests = [];
  http.defaults.adapter = async config => {
    const request = {
      url: config.url,
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.replace('Bearer ', ''),
      timeout: config.timeout,
    };
    requests.push(request);
    const reply = await answer(request);
    if (!reply) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status: 200, headers: { 'x-server-time': Date.now() }, config, ...reply };
    if (response.status !== 200) {
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };
  return requests;
}
