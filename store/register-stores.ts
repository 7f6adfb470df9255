// Routes load after the stores are restored. A store that only a route imports would be empty on that
// route's first render, and its saved state would then look like the user's own change.
import './acknowledged-wishes';
import './chat';
import './code-request';
import './location-sharing';
import './order-draft';
import './route-draft';
import './session';
import './settings';
import './text-drafts';
import './trip-actions';
