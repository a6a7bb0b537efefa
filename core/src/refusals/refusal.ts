import { accessRefusals } from './access';
import { awardRefusals } from './awards';
import { financeRefusals } from './finances';
import { groupRefusals } from './groups';
import { matchdayRefusals } from './matchdays';
import { photoRefusals } from './photos';
import { planRefusals } from './plan';
import { playRefusals } from './play';
import { rsvpRefusals } from './rsvps';
import { tournamentRefusals } from './tournaments';

/** Every way Fullside says no: code → [HTTP status, text]. The app's texts load from here too. */
export const refusals = {
  ...accessRefusals,
  ...awardRefusals,
  ...financeRefusals,
  ...groupRefusals,
  ...matchdayRefusals,
  ...photoRefusals,
  ...planRefusals,
  ...playRefusals,
  ...rsvpRefusals,
  ...tournamentRefusals,
} satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof refusals;
export type RefusalParams = Record<string, string | number>;

/** A rule said no. Thrown by the rules on the phone and on the server alike. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly params?: RefusalParams;

  constructor(code: RefusalCode, params?: RefusalParams) {
    const [status, text] = refusals[code];
    super(text.replace(/{{(\w+)}}/g, (_, name: string) => String(params?.[name])));
    this.code = code;
    this.status = status;
    this.params = params;
  }

  toJSON() {
    return { code: this.code, message: this.message, params: this.params };
  }
}
