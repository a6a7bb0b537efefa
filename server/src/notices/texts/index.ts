import { createInstance } from 'i18next';
import { awardTexts } from './awards';
import { financeTexts } from './finances';
import { matchdayTexts } from './matchdays';
import { memberTexts } from './members';
import { playTexts } from './play';
import { rsvpTexts } from './rsvps';

type NoticeText = {
  title: string;
  body: string;
  /** Also sent by e-mail, which is how a notice reaches a closed app. */
  byMail?: boolean;
  /** The page of its matchday, or of its group if it has none, that it opens: `/finances`. */
  page?: string;
};

// Stored notices name their kind and params, so a released kind stays and gains no new param.
const catalog = {
  ...awardTexts,
  ...financeTexts,
  ...matchdayTexts,
  ...memberTexts,
  ...playTexts,
  ...rsvpTexts,
};

export type NoticeKind = keyof typeof catalog;
export type NoticeParams = Record<string, string | number>;
export const noticeTexts: Record<NoticeKind, NoticeText> = catalog;

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: catalog } },
  // The mail's layout escapes for HTML; everywhere else these are plain text.
  interpolation: { escapeValue: false },
});

type StoredNotice = {
  kind: string;
  params: NoticeParams;
  groupId: string;
  matchdayId: string | null;
};

/** The words and the link of a notice, the same in the inbox, a push and a mail. */
export function renderNotice({ kind, params, groupId, matchdayId }: StoredNotice) {
  const { page = '' } = noticeTexts[kind as NoticeKind];
  return {
    title: i18n.t(`${kind}.title`, { replace: params }),
    body: i18n.t(`${kind}.body`, { replace: params }),
    path: matchdayId ? `/matchday/${matchdayId}${page}` : `/group/${groupId}${page}`,
  };
}
