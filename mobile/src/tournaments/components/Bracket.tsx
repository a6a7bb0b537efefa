import type { Tournament } from '@fullside/core/wire';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui';
import { groupPairingsByRound } from '../selectors';
import { BracketCard } from './BracketCard';

const cardHeight = 88;
const cardGap = 12;

/** Joins the centres of the two previous cells, which lie at 25% and 75% of this cell's height. */
function Connector() {
  return (
    <View className="h-1/2 flex-row items-center">
      <View className="h-full w-2.5 rounded-r-md border-y border-r border-muted" />
      <View className="w-2.5 border-t border-muted" />
    </View>
  );
}

export function Bracket({ tournament }: { tournament: Tournament }) {
  const { fontScale } = useWindowDimensions();
  const scaledCardHeight = cardHeight * Math.min(Math.max(fontScale, 1), 1.6);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      className="-mx-5 grow-0"
      contentContainerClassName="grow px-5"
    >
      {groupPairingsByRound(tournament).map(({ round, name, pairings }) => (
        <View key={round} className="grow">
          <Text
            variant="label"
            role="heading"
            aria-level={2}
            numberOfLines={1}
            className={`pb-1.5 ${round > 1 ? 'pl-5' : 'pl-0'}`}
          >
            {name}
          </Text>
          {pairings.map((pairing) => (
            <View
              key={pairing.id}
              className="flex-row items-center"
              style={{ height: (scaledCardHeight + cardGap) * 2 ** (round - 1) }}
            >
              {round > 1 && <Connector />}
              <View className="w-[156px] grow" style={{ height: scaledCardHeight }}>
                <BracketCard tournament={tournament} pairing={pairing} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}
