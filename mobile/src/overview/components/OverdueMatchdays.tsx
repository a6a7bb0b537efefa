import { useTranslation } from 'react-i18next';
import { Rows, Section, ShowMore, Text } from '../../components/ui';
import { useOverdueMatchdayIds } from '../../matchdays';
import { MatchdayCard } from '../../rsvps';

export function OverdueMatchdays({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const query = useOverdueMatchdayIds(groupId);
  if (!query.data?.length) return null;
  return (
    <Section title={t('overview.overdue')}>
      <Text variant="small" color="muted">
        {t('overview.overdueHint')}
      </Text>
      <Rows testID="overdue-matchdays">
        {query.data.map((id) => (
          <MatchdayCard key={id} compact matchdayId={id} />
        ))}
      </Rows>
      <ShowMore query={query} />
    </Section>
  );
}
