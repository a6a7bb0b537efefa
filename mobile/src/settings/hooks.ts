import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api';
import { showToast } from '../components/ui';

/** Returns a function that goes back to the group list after the user has lost access to a group. */
export function useExitGroup(groupId: string) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return async (toastTitle: string) => {
    navigation.dispatch(StackActions.popToTop());
    await queryClient.invalidateQueries({ queryKey: queryKeys.groups });
    queryClient.removeQueries({ queryKey: queryKeys.groupRoot(groupId) });
    showToast(toastTitle);
  };
}
