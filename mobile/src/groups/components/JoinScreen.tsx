import { normalizeInviteCode } from '@fullside/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage } from '../../api';
import { Button, EmptyState, QueryState, Screen, Skeleton } from '../../components/ui';
import { createInviteQuery } from '../api';
import { useOpenGroup } from '../hooks';
import { AcceptInviteForm } from './AcceptInviteForm';
import { InviteCodeForm } from './InviteCodeForm';

type InviteLoaderProps = { code: string; matchdayId?: string; onEnterCode: () => void };

function InviteLoader({ code, matchdayId, onEnterCode }: InviteLoaderProps) {
  const { t } = useTranslation();
  const openGroup = useOpenGroup();
  const query = useQuery(createInviteQuery(code));
  const invite = query.data;
  const errorCode = getErrorCode(query.error);

  useEffect(() => {
    if (invite?.isMember) openGroup(invite.groupId, matchdayId);
  }, [invite, matchdayId, openGroup]);

  if (invite && !invite.isMember) {
    return <AcceptInviteForm code={code} invite={invite} matchdayId={matchdayId} />;
  }
  return (
    <Screen title={t('groups.join.title')}>
      {errorCode === 'wrong_invite_code' || errorCode === 'removed_from_group' ? (
        <EmptyState
          icon="unlink-outline"
          title={t('groups.join.invalidTitle')}
          body={getErrorMessage(query.error)}
        >
          <Button variant="gold" label={t('groups.join.enterCode')} onPress={onEnterCode} />
        </EmptyState>
      ) : (
        <QueryState query={query}>{() => <Skeleton />}</QueryState>
      )}
    </Screen>
  );
}

export function JoinScreen(props: { code?: string; matchdayId?: string }) {
  const [code, setCode] = useState(normalizeInviteCode(props.code ?? ''));
  if (!code) return <InviteCodeForm onAccepted={setCode} />;
  return <InviteLoader code={code} matchdayId={props.matchdayId} onEnterCode={() => setCode('')} />;
}
