import { View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { describePairing, getOwnSquadId } from '../selectors';
import { PairingLink, type PairingProps } from './PairingLink';

type SquadLineProps = PairingProps & { squadId: string | null; name: string; score: number | null };

function SquadLine({ tournament, pairing, squadId, name, score }: SquadLineProps) {
  const isWinner = pairing.status === 'done' && squadId === pairing.winnerSquadId;
  const isEliminated = pairing.status === 'done' && !isWinner;
  const isOwnSquad = squadId === getOwnSquadId(tournament);
  const color = isEliminated || !squadId ? 'muted' : 'ink';
  return (
    <View
      className={`flex-1 flex-row items-center gap-1 px-3 ${isOwnSquad ? 'bg-accent-soft' : 'bg-card'}`}
    >
      <Text
        variant="caption"
        weight={squadId ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={2}
        className="flex-1"
      >
        {name}
      </Text>
      {isWinner && <Icon name="checkmark" size={14} color="accent" />}
      <Text weight="bold" color={isWinner ? 'accent' : color}>
        {score}
      </Text>
    </View>
  );
}

export function BracketCard(props: PairingProps) {
  const { tournament, pairing } = props;
  const { homeName, awayName } = describePairing(tournament, pairing);
  return (
    <PairingLink
      {...props}
      className={`flex-1 overflow-hidden rounded-button border ${pairing.status === 'live' ? 'border-bad' : 'border-line'}`}
    >
      <SquadLine
        {...props}
        squadId={pairing.homeSquadId}
        name={homeName}
        score={pairing.homeScore}
      />
      <View className="border-t border-line" />
      <SquadLine
        {...props}
        squadId={pairing.awaySquadId}
        name={awayName}
        score={pairing.awayScore}
      />
    </PairingLink>
  );
}
