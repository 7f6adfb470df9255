import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { InProcessRealtime } from '@/dev/in-process-realtime';
import type { Chat, Message } from '@/domain/contracts/messages';
import { IDS } from '@/test/fakes/fixtures';
import { advanceTime, renderApp } from './support/render-app';

const CHAT: Chat = {
  orderId: IDS.order,
  orderNumber: 1001,
  tripState: 'en_route',
  passengerName: 'Anna',
  driverName: 'Sergey',
  car: 'BMW 5',
  plate: 'А123ВС777',
  isOpen: true,
};

const DRIVER_MESSAGE: Message = {
  id: 'message-1',
  clientId: 'client-1',
  sequence: 1,
  tripId: IDS.trip,
  senderId: IDS.driver,
  senderRole: 'driver',
  senderName: 'Sergey',
  body: 'Which gate?',
  sentAt: '2027-01-15T07:00:00.000Z',
  readAt: null,
};

function renderChat(messages: Message[] = []) {
  return renderApp(`/chat/${IDS.trip}`, {
    routes: {
      'GET /trips/:id/chat': CHAT,
      'GET /trips/:id/messages': () => ({ items: messages, next: null }),
      'POST /trips/:id/messages/read': { ok: true },
    },
  });
}

/** Makes the server store each sent message in `messages` and acknowledge it. */
function acceptMessages(realtime: InProcessRealtime, messages: Message[]) {
  realtime.handlers['message:send'] = async (request) => {
    const message = {
      ...DRIVER_MESSAGE,
      ...request,
      id: request.clientId,
      sequence: messages.length + 1,
      senderId: IDS.passenger,
    };
    messages.push(message);
    return { ok: true, message };
  };
}

/** gifted-chat draws its messages only after a layout event. */
async function emitThreadLayout() {
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await advanceTime(0);
}

async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
  await advanceTime(0);
}

test('an empty thread says what to write', async () => {
  await renderChat();
  expect(await screen.findByText('No messages yet')).toBeTruthy();
});

test('pending messages survive a restart and are sent in order', async () => {
  const messages: Message[] = [];
  const { restart } = await renderChat(messages);
  await sendText('A');
  await sendText('B');

  const { realtime } = await restart();
  await emitThreadLayout();
  expect(screen.getAllByText('Pending')).toHaveLength(2);

  acceptMessages(realtime, messages);
  await advanceTime(15_000);
  expect(messages.map(({ body }) => body)).toEqual(['A', 'B']);
  expect(screen.getAllByText('Sent')).toHaveLength(2);
});

test('a quick reply is sent, then shown as read', async () => {
  const messages: Message[] = [];
  const { realtime } = await renderChat(messages);
  acceptMessages(realtime, messages);
  fireEvent.press(await screen.findByText('Coming out'));
  await emitThreadLayout();
  await advanceTime(1000);
  expect(screen.getByText('Sent')).toBeTruthy();

  act(() =>
    realtime.emit('message:read', {
      tripId: IDS.trip,
      readerId: IDS.driver,
      sequence: 1,
      readAt: DRIVER_MESSAGE.sentAt,
    }),
  );
  expect(await screen.findByText('Read')).toBeTruthy();
});

test.each([
  ['chat_closed', 'Not delivered'],
  ['rate_limited', 'Pending'],
] as const)('a message refused with %s shows as %s', async (code, expectedStatus) => {
  const { realtime } = await renderChat();
  realtime.handlers['message:send'] = async () => ({ ok: false, error: { code, message: code } });
  await sendText('Gate 3');
  await emitThreadLayout();
  expect(screen.getByText(expectedStatus)).toBeTruthy();
});

test('text over the limit stays in the field with an error', async () => {
  await renderChat();
  await sendText('a'.repeat(1001));
  expect(screen.getByText('Shorten the message: 1001 of 1000 characters')).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(1001);
});

test('opening a thread marks its messages as read', async () => {
  const { api } = await renderChat([DRIVER_MESSAGE]);
  await emitThreadLayout();
  expect(screen.getByText('Which gate?')).toBeTruthy();
  expect(api.listRequests('POST /trips/:id/messages/read')).toMatchObject([{ body: { sequence: 1 } }]);
});
