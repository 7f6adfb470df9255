// The expected answer to each signed-in caller: `ok` is any 2xx. `passenger` and `driver` are the people
// whose order, trip or other data the request names.

export const ANY_USER = {
  passenger: 'ok',
  otherPassenger: 'ok',
  driver: 'ok',
  otherDriver: 'ok',
  replacedDriver: 'ok',
  dispatcher: 'ok',
};

const NOBODY = Object.fromEntries(Object.keys(ANY_USER).map((caller) => [caller, 403]));

/** Every other rule answers 401 to a caller with no valid session. */
export const PUBLIC = { ...ANY_USER };

export const DISPATCHER = { ...NOBODY, dispatcher: 'ok' };
export const ANY_PASSENGER = { ...NOBODY, passenger: 'ok', otherPassenger: 'ok' };
export const ANY_PASSENGER_OR_DISPATCHER = { ...ANY_PASSENGER, dispatcher: 'ok' };
export const ANY_DRIVER = { ...NOBODY, driver: 'ok', otherDriver: 'ok', replacedDriver: 'ok' };
export const ANY_PASSENGER_OR_DRIVER = { ...ANY_USER, dispatcher: 403 };

export const OWNER = { ...NOBODY, passenger: 'ok', otherPassenger: 404 };
export const OWNER_OR_DISPATCHER = { ...OWNER, dispatcher: 'ok' };
export const TRIP_DRIVER = { ...NOBODY, driver: 'ok', otherDriver: 404, replacedDriver: 404 };
export const TRIP_PARTICIPANT = { ...TRIP_DRIVER, passenger: 'ok', otherPassenger: 404 };
export const TRIP_PARTICIPANT_OR_DISPATCHER = { ...TRIP_PARTICIPANT, dispatcher: 'ok' };
