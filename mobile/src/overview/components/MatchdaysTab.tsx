import { useEffect } from 'react';
import { GroupTab } from '../../groups';
import { ClaimRequests } from '../../members';
import { TopThree } from '../../rankings';
import { setCurrentGroupId } from '../current-group';
import { GroupSummary } from './GroupSummary';
import { OverdueMatchdays } from './OverdueMatchdays';
import { RulesSection } from './RulesSection';
import { ScheduleSections } from './ScheduleSections';

export function MatchdaysTab({ groupId }: { groupId: string }) {
  useEffect(() => setCurrentGroupId(groupId), [groupId]);
  return (
    <GroupTab groupId={groupId}>
      {(group) => (
        <>
          <ClaimRequests groupId={groupId} />
          <ScheduleSections group={group} />
          {group.viewer.role === 'admin' && <OverdueMatchdays groupId={groupId} />}
          <TopThree groupId={groupId} />
          <GroupSummary group={group} />
          <RulesSection group={group} />
        </>
      )}
    </GroupTab>
  );
}
