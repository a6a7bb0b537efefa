import { getRoundRobin, getSideIds, requireTeam, type Matchup } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Button, MenuSheet, type ButtonProps } from '../../components/ui';
import { describeMatchup, formatMatchup } from '../format';

type MatchupButtonProps = Omit<ButtonProps, 'onPress'> & {
  matchday: Matchday;
  onSelect: (matchup: Matchup) => void;
};

/** Asks which two teams play, unless there are only two. */
export function MatchupButton({ matchday, onSelect, ...button }: MatchupButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const items = getRoundRobin(matchday).map((matchup) => ({
    title: formatMatchup(matchday, matchup),
    subtitle: describeMatchup(matchday, matchup),
    leading: (
      <View className="flex-row gap-1">
        {getSideIds(matchup).map((teamId) => (
          <Bib key={teamId} color={requireTeam(matchday, teamId).color} size={24} />
        ))}
      </View>
    ),
    onPress: () => onSelect(matchup),
  }));

  return (
    <>
      <Button {...button} onPress={items.length > 1 ? () => setIsOpen(true) : items[0]?.onPress} />
      {isOpen && (
        <MenuSheet
          title={t('play.matchups.title')}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
