import { companies } from './companies';
import { dispatch } from './dispatch';
import { fleet } from './fleet';

export const enConsole = { companies, dispatch, fleet };
