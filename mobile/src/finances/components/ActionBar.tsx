import { acceptsPayment } from '@fullside/core';
import type { Dues, Finances, Group } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { CashPaymentSheet } from './CashPaymentSheet';
import { NewEntrySheet } from './NewEntrySheet';
import { PaySheet } from './PaySheet';

type AdminAction = 'addEntry' | 'recordCash';
type ActionBarProps = { group: Group; finances: Finances; adminAction: AdminAction };

/** The pinned buttons: `adminAction` for admins, and Pay for the viewer's oldest unpaid month. */
export function ActionBar({ group, finances, adminAction }: ActionBarProps) {
  const { t } = useTranslation();
  const [openAction, setOpenAction] = useState<AdminAction>();
  const [duesToPay, setDuesToPay] = useState<Dues>();
  const isAdmin = group.viewer.role === 'admin';
  const unpaidDues = finances.ownDues.find(acceptsPayment);
  const sheetProps = { group, finances, onClose: () => setOpenAction(undefined) };

  return (
    <>
      {(isAdmin || unpaidDues) && (
        <View className="flex-row gap-3 border-t border-line bg-page px-5 py-3">
          {isAdmin && (
            <Button
              variant={unpaidDues ? 'secondary' : 'gold'}
              label={t(`finances.actions.${adminAction}`)}
              className="flex-1"
              onPress={() => setOpenAction(adminAction)}
            />
          )}
          {unpaidDues && (
            <Button
              variant="gold"
              label={t('finances.actions.pay')}
              className="flex-1"
              onPress={() => setDuesToPay(unpaidDues)}
            />
          )}
        </View>
      )}
      {openAction === 'addEntry' && <NewEntrySheet {...sheetProps} />}
      {openAction === 'recordCash' && <CashPaymentSheet {...sheetProps} />}
      {duesToPay && (
        <PaySheet group={group} dues={duesToPay} onClose={() => setDuesToPay(undefined)} />
      )}
    </>
  );
}
