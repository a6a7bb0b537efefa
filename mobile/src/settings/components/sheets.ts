import { DeleteGroupSheet } from './DeleteGroupSheet';
import { NameSheet, RulesSheet, RulesTextSheet, TimeZoneSheet } from './group-sheets';
import { LeaveSheet } from './LeaveSheet';
import { CheckInSheet, PrioritySheet, SpotLimitSheet } from './matchday-sheets';
import { CurrencySheet, DuesSheet } from './money-sheets';

export const sheets = {
  name: NameSheet,
  rules: RulesSheet,
  rulesText: RulesTextSheet,
  timeZone: TimeZoneSheet,
  spotLimit: SpotLimitSheet,
  priority: PrioritySheet,
  checkIn: CheckInSheet,
  dues: DuesSheet,
  currency: CurrencySheet,
  leave: LeaveSheet,
  delete: DeleteGroupSheet,
};

export type SheetName = keyof typeof sheets;
