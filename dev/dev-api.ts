import type { Role } from '@/domain/enums';

// The development server adds these routes for the dev panel:
//   GET  /dev/state            -> DevState
//   PUT  /dev/fleet            { isFleetSimulated } -> DevState
//   POST /dev/sessions/:role   -> the reply of POST /api/sessions for that role's test login

export interface SentSms {
  id: number;
  phone: string;
  text: string;
  sentAt: string;
}

export interface TestLogin {
  role: Role;
  name: string;
  phone: string;
}

export interface DevState {
  /** Newest first. */
  messages: SentSms[];
  logins: TestLogin[];
  isFleetSimulated: boolean;
}
