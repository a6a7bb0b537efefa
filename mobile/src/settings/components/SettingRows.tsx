import { findCurrency, formatMoney, formatTimeZoneName, normalizeLine } from '@fullside/core';
import type { Group } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components/ui';
import type { SheetName } from './sheets';

const rulesExcerptLength = 70;

function createExcerpt(text: string) {
  const characters = [...normalizeLine(text)];
  const excerpt = characters.slice(0, rulesExcerptLength).join('');
  return characters.length > rulesExcerptLength ? `${excerpt}…` : excerpt;
}

type SettingRowsProps = { group: Group; onOpenSheet: (sheetName: SheetName) => void };

/** Each setting with its value. Only an admin can edit one. */
export function SettingRows({ group, onOpenSheet }: SettingRowsProps) {
  const { t } = useTranslation();
  const isAdmin = group.viewer.role === 'admin';
  const createEditHandler = (sheetName: SheetName) =>
    isAdmin ? () => onOpenSheet(sheetName) : undefined;

  const showRules = group.rules ? () => onOpenSheet('rulesText') : undefined;
  const priority =
    group.priorityWindowHours > 0
      ? t('settings.priority.value', { count: group.priorityWindowHours })
      : t('settings.priority.off');
  const checkIn = group.checkInEnabled
    ? t('settings.checkIn.value', { count: group.checkInWindowMin })
    : t('settings.checkIn.off');
  const dues =
    Number(group.monthlyDues) > 0
      ? t('settings.dues.value', { amount: formatMoney(group.monthlyDues, group.currency) })
      : t('settings.dues.none');

  return (
    <>
      <Section title={t('settings.sections.group')}>
        <Rows>
          <Row
            icon="shield-outline"
            title={t('settings.name')}
            subtitle={group.name}
            onPress={createEditHandler('name')}
          />
          <Row
            icon="document-text-outline"
            title={t('settings.rules.title')}
            subtitle={createExcerpt(group.rules) || t('settings.rules.empty')}
            onPress={createEditHandler('rules') ?? showRules}
          />
          <Row
            icon="globe-outline"
            title={t('groups.timeZone')}
            subtitle={formatTimeZoneName(group.timeZone)}
            onPress={createEditHandler('timeZone')}
          />
        </Rows>
      </Section>
      <Section title={t('settings.sections.matchdays')}>
        <Rows>
          <Row
            icon="grid-outline"
            title={t('settings.spots.title')}
            subtitle={t('settings.spots.value', { count: group.defaultSpotLimit })}
            onPress={createEditHandler('spotLimit')}
          />
          <Row
            icon="star-outline"
            title={t('settings.priority.title')}
            subtitle={priority}
            onPress={createEditHandler('priority')}
          />
          <Row
            icon="location-outline"
            title={t('settings.checkIn.title')}
            subtitle={checkIn}
            onPress={createEditHandler('checkIn')}
          />
        </Rows>
      </Section>
      <Section title={t('settings.sections.money')}>
        <Rows>
          <Row
            icon="wallet-outline"
            title={t('settings.dues.title')}
            subtitle={dues}
            onPress={createEditHandler('dues')}
          />
          <Row
            icon="cash-outline"
            title={t('groups.currency')}
            subtitle={[group.currency, findCurrency(group.currency)?.name].join(' · ')}
            onPress={createEditHandler('currency')}
          />
        </Rows>
      </Section>
    </>
  );
}
