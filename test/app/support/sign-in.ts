import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeRoutes } from '@/test/fakes/api';
import { buildProfile } from '@/test/fakes/fixtures';

export const SIGN_IN_ROUTES: FakeRoutes = {
  'POST /sessions/code': { resendAfterSeconds: 60 },
  'POST /sessions': { token: 'new-token', profile: buildProfile() },
};

export async function requestCode(phone = '8 916 123-45-67') {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phone);
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByText('Get code'));
}

export async function enterCode() {
  fireEvent.changeText(await screen.findByLabelText('SMS code'), '123 456');
}
