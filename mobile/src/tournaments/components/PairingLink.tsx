import type { ResolvedPairing, Tournament } from '@fullside/core/wire';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/ui';
import { useOpenMatchday } from '../hooks';
import { describePairing } from '../selectors';

export type PairingProps = { tournament: Tournament; pairing: ResolvedPairing };

type PairingLinkProps = PairingProps & { className: string; children: ReactNode };

/** Labels a pairing for screen readers, and opens its matchday once it has a game. */
export function PairingLink({ tournament, pairing, ...frame }: PairingLinkProps) {
  const openMatchday = useOpenMatchday(tournament);
  const { homeName, score, awayName, note } = describePairing(tournament, pairing);
  const label = [`${homeName} ${score} ${awayName}`, note].filter(Boolean).join('. ');
  const { matchdayId } = pairing;
  return matchdayId ? (
    <Touchable {...frame} aria-label={label} onPress={() => openMatchday(matchdayId)} />
  ) : (
    <View {...frame} accessible role="group" aria-label={label} />
  );
}
