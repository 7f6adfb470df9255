import { booking } from './booking';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { driver } from './driver';
import { errors } from './errors';
import { home } from './home';
import { kit } from './kit';
import { legal } from './legal';
import { map } from './map';
import { notices } from './notices';
import { profile } from './profile';
import { routes } from './routes';
import { signIn } from './sign-in';
import { tracking } from './tracking';
import { trips } from './trips';
import { wishes } from './wishes';

export const en = {
  booking,
  catalog,
  chat,
  common,
  driver,
  errors,
  home,
  kit,
  legal,
  map,
  notices,
  profile,
  routes,
  signIn,
  tracking,
  trips,
  wishes,
};
