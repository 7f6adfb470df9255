import { companies } from './companies';
import { dispatch } from './dispatch';
import { fleet } from './fleet';

export const ruConsole = { companies, dispatch, fleet };
