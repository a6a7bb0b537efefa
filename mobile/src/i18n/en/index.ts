import { refusals, type RefusalCode } from '@fullside/core';
import { account } from './account';
import { auth } from './auth';
import { awards } from './awards';
import { common } from './common';
import { count } from './count';
import { finances } from './finances';
import { form } from './form';
import { groups } from './groups';
import { matchdays } from './matchdays';
import { members } from './members';
import { notices } from './notices';
import { overview } from './overview';
import { photos } from './photos';
import { plan } from './plan';
import { play } from './play';
import { rankings } from './rankings';
import { results } from './results';
import { rsvps } from './rsvps';
import { settings } from './settings';
import { share } from './share';
import { sync } from './sync';
import { teams } from './teams';
import { tournaments } from './tournaments';

const refusal = Object.fromEntries(
  Object.entries(refusals).map(([code, [, text]]) => [code, text]),
) as Record<RefusalCode, string>;

export const en = {
  account,
  auth,
  awards,
  common,
  count,
  finances,
  form,
  groups,
  matchdays,
  members,
  notices,
  overview,
  photos,
  plan,
  play,
  rankings,
  results,
  rsvps,
  settings,
  share,
  sync,
  teams,
  tournaments,
  refusal,
};
