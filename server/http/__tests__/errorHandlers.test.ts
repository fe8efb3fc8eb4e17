import { setUpApi } from '../../__tests__/support/setUpApi';

const api = setUpApi();

it.each([
  ['malformed JSON', '/auth/code', 'application/json', '{"email":', 400, 'invalid_request'],
  ['an empty body', '/auth/code', 'application/json', '', 400, 'invalid_request'],
  ['a text body', '/auth/code', 'text/plain', 'text', 415, 'unsupported_media_type'],
  [
    'an oversized body',
    '/auth/code',
    'application/json',
    ' '.repeat(70_000),
    413,
    'payload_too_large',
  ],
  ['an unknown route', '/unknown', 'application/json', '{}', 404, 'not_found'],
  ['a malformed path', '/photos/%zz', 'application/json', '{}', 400, 'invalid_request'],
])(
  'responds to %s with a code and a message',
  async (_title, path, contentType, body, status, code) => {
    const headers = { 'content-type': contentType };

    const response = await fetch(`${api.server.url}${path}`, { method: 'POST', headers, body });

    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ code, message: expect.any(String) });
  },
);
