import { ERROR_STATUSES } from '@/domain/errors';
import { connectSocket } from '../support/sockets';

/** Text made of percent escapes is sent as it is, so that malformed escapes reach the server. */
function encodeValue(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return /^%[%\w]*$/.test(text) ? text : encodeURIComponent(text.toWellFormed());
}

function encodeEntries(values = {}) {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, encodeValue(value)]);
}

async function sendEvent(server, user, name, payload) {
  const connection = await connectSocket(server, user).catch((error) => error);
  if (connection instanceof Error)
    return { status: ERROR_STATUSES[connection.message], text: connection.message };
  const reply = await connection.send(name, payload).finally(() => connection.socket.close());
  return { status: reply.ok ? 200 : ERROR_STATUSES[reply.error.code], text: JSON.stringify(reply) };
}

/** Sends any request, valid or not. An event's acknowledgement is reported with the matching HTTP status. */
export async function sendRequest(server, user, route, { params, query, headers, body }) {
  const [method, template] = route.split(' ');
  if (method === 'EVENT') return sendEvent(server, user, template, body);

  const path = template.replace(/:(\w+)/g, (_match, name) => encodeValue(params[name]));
  const search = encodeEntries(query)
    .map((entry) => entry.join('='))
    .join('&');
  const response = await fetch(`${server.url}/api${path}?${search}`, {
    method,
    headers: [...encodeEntries(headers), ...(user ? [['authorization', `Bearer ${user.token}`]] : [])],
    body: JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
