import type { Tournament } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api';
import {
  IconButton,
  MenuSheet,
  requestConfirmation,
  showErrorToast,
  type MenuItem,
} from '../../components/ui';
import { deleteTournament, endTournament } from '../api';
import { useCacheTournament } from '../hooks';

/** An admin deletes a tournament that has no games, and ends one that has. */
export function TournamentMenu({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const cacheTournament = useCacheTournament();
  const [isOpen, setIsOpen] = useState(false);
  const endMutation = useMutation({
    mutationFn: endTournament,
    onSuccess: cacheTournament,
    onError: showErrorToast,
  });
  const deleteMutation = useMutation({
    mutationFn: deleteTournament,
    onSuccess() {
      navigation.goBack();
      void queryClient.invalidateQueries({ queryKey: queryKeys.groupRoot(tournament.groupId) });
    },
    onError: showErrorToast,
  });

  const action = tournament.state === 'setup' ? 'delete' : 'end';
  const mutation = action === 'delete' ? deleteMutation : endMutation;

  async function confirmAction() {
    const confirmed = await requestConfirmation({
      title: t(`tournaments.${action}.title`),
      body: t(`tournaments.${action}.body`),
      confirmLabel: t(`tournaments.${action}.action`),
      danger: true,
    });
    if (confirmed) mutation.mutate(tournament.id);
  }

  const item: MenuItem = {
    title: t(`tournaments.${action}.action`),
    icon: action === 'delete' ? 'trash-outline' : 'stop-circle-outline',
    danger: true,
    onPress: () => void confirmAction(),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('tournaments.menu')}
        disabled={mutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={tournament.name} items={[item]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
