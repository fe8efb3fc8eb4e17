export interface RequestOptions {
  token?: string;
  /** A Buffer is sent as `image/jpeg`, any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Body;
}

/** Sends `route`, such as `POST /sync`, to the API at `baseUrl`. Resolves for every status. */
export async function sendRequest<Body = unknown>(
  baseUrl: string,
  route: string,
  { token, body, headers }: RequestOptions = {},
): Promise<ApiResponse<Body>> {
  const [method, path] = route.split(' ');
  const isBinary = Buffer.isBuffer(body);
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    headers: {
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': isBinary ? 'image/jpeg' : 'application/json' }),
      ...headers,
    },
    body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** Like `sendRequest`, but returns the body and throws unless the status is 2xx. */
export async function fetchBody<Body = unknown>(
  baseUrl: string,
  route: string,
  options?: RequestOptions,
): Promise<Body> {
  const { status, body } = await sendRequest<Body>(baseUrl, route, options);
  if (status >= 300) throw new Error(`${route} returned ${status}: ${JSON.stringify(body)}`);
  return body;
}
