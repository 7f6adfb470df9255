import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActivityIndicator, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { createFakeApi } from '@/test/fakes/api';
import { buildOrder, buildTrip, DELETION_PREVIEW, IDS } from '@/test/fakes/fixtures';
import { buildDispatchOrder, buildDispatchTrip, renderDispatchOrder } from './support/console';
import { renderApp } from './support/render-app';

afterEach(() => void jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test('a slow list shows a spinner', async () => {
  const api = createFakeApi();
  api.delay('GET /places', 10_000);
  await renderApp('/favorites', { api });

  expect(screen.UNSAFE_getAllByType(ActivityIndicator)).toHaveLength(1);
});

test('the map gets its padding only once it is ready', async () => {
  await renderApp('/');
  const map = await screen.findByTestId('map-view');
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, 'mapReady');

  expect(screen.getByTestId('map-view').props.mapPadding).toBeDefined();
});

test('the console opens a chat over the order', async () => {
  await renderDispatchOrder(buildDispatchOrder({ trips: [buildDispatchTrip()] }), {
    'GET /trips/:id/chat': { tripState: 'assigned', isOpen: true },
    'GET /trips/:id/messages': { items: [], next: null },
  });
  fireEvent.press(await screen.findByLabelText('Chat'));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('a dialog over a sheet presents no view controller', async () => {
    await renderApp('/profile');
    fireEvent.press(await screen.findByLabelText('Edit name'));
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Анна Орлова');
    fireEvent.press(screen.getByLabelText('Close'));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('VoiceOver reads out a new order status', async () => {
    const { api, realtime } = await renderApp(`/orders/${IDS.order}`, {
      routes: { 'GET /orders/:id': buildOrder() },
    });
    await screen.findByTestId('order-status');

    api.setRoutes({ 'GET /orders/:id': buildOrder({ trips: [buildTrip({ state: 'arrived' })] }) });
    act(() => realtime.emit('order:update', { orderId: IDS.order }));
    await screen.findByText('Your carriage awaits');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Your carriage awaits');
  });
}

if (Platform.OS === 'android') {
  test('the back button returns to the previous step of a screen', async () => {
    await renderApp('/delete-account', { routes: { 'GET /me/deletion': DELETION_PREVIEW } });
    await screen.findByText('What is deleted');
    fireEvent.press(screen.getByText('Continue'));
    await screen.findByText('Step 2 of 2');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('a picker has a label for TalkBack', async () => {
    await renderApp('/rentals/new');

    expect(await screen.findByLabelText('Start date')).toBeVisible();
  });
}
