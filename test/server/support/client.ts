import type { ErrorBody } from '@/domain/errors';
import type { Page } from '@/domain/responses';

export type Client = ReturnType<typeof createClient>;

/** A plain HTTP client. A `route` is a method and a path, such as `GET /me`. */
export function createClient(serverUrl: string, token?: string) {
  /** Sends a string or FormData `body` as it is, and any other as JSON. */
  async function sendRequest<Body = ErrorBody>(
    route: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const [method, ...pathParts] = route.split(' ');
    const isForm = body instanceof FormData;
    const response = await fetch(serverUrl + pathParts.join(' '), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const text = bytes.toString();
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: (isJson ? JSON.parse(text) : text) as Body,
    };
  }

  /** Resolves to the body of a successful reply, and rejects on any other. */
  async function fetchBody<Body>(route: string, body?: unknown): Promise<Body> {
    const reply = await sendRequest<Body>(route, body);
    if (reply.status >= 300) {
      throw new Error(`${route} returned ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  }

  async function fetchAllItems<Item>(path: string): Promise<Item[]> {
    let page = await fetchBody<Page<Item>>(`GET ${path}`);
    const { items } = page;
    while (page.nextCursor) {
      page = await fetchBody(
        `GET ${path}${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`,
      );
      items.push(...page.items);
    }
    return items;
  }

  return { sendRequest, fetchBody, fetchAllItems };
}

export function buildPhotoForm(bytes: Buffer, fieldName = 'photo'): FormData {
  const form = new FormData();
  form.append(fieldName, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
