import {randomUUID} from 'node:crypto';
import {sampleClerks} from '../samples/accounts';

export const sampleVehicle = {plate: 'ABC1234', serialLast5: '4X7K2'};

/** One of the twenty plain sample vehicles, counted from 1. */
export function spareVehicle(number: number) {
  return {
    plate: `PRU${String(number).padStart(4, '0')}`,
    serialLast5: String(number).padStart(5, '0'),
  };
}

/** Calls the API over HTTP: as a citizen or, with a token, as a clerk. */
export function apiClient(url: string, token?: string) {
  async function call(
    method: string,
    path: string,
    body?: object | string,
    headers = {},
  ) {
    const isJson = typeof body === 'object' && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(isJson && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const repliedJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliedJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const channel = token ? '/staff' : '';

  return {
    token,
    get: (path: string, headers?: object) =>
      call('GET', path, undefined, headers),
    /** A form or a string is sent as it is, and any other body as JSON. */
    post: (path: string, body?: object | string, headers?: object) =>
      call('POST', path, body, headers),
    lookUp: (vehicle = sampleVehicle) =>
      call('POST', `${channel}/vehicle-debt`, vehicle),
    startPayment: (reference: string, key: string = randomUUID()) =>
      call(
        'POST',
        `${channel}/payments`,
        {reference},
        {'idempotency-key': key},
      ),
  };
}

export async function signedInClient(
  url: string,
  {username, password, centreId} = sampleClerks.north1,
) {
  const {body} = await apiClient(url).post('/staff/sign-in', {
    username,
    password,
    centreId,
  });
  return apiClient(url, body.token);
}

/** Makes the same call many times at once. */
export function atOnce<Result>(
  count: number,
  call: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({length: count}, (_, index) => call(index)));
}
