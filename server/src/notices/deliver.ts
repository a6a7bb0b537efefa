import { IdParams } from '@fullside/core/wire';
import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { renderMail } from '../mail';
import { renderNotice } from './texts';

type Channel = 'mailedAt' | 'pushedAt';

function findUndelivered({ db }: Context, payload: unknown, channel: Channel) {
  return db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .innerJoin('groups', 'groups.id', 'notices.groupId')
    .select(['notices.id', 'kind', 'params', 'groupId', 'matchdayId', 'userId'])
    .select(['email', 'emailNotices', 'groups.name as groupName'])
    .where('notices.id', '=', IdParams.parse(payload).id)
    .where(channel, 'is', null)
    .executeTakeFirst();
}

async function markDelivered({ db, clock }: Context, id: string, channel: Channel) {
  await db.updateTable('notices').set(channel, clock.now()).where('id', '=', id).execute();
}

async function mailNotice(context: Context, payload: unknown) {
  const notice = await findUndelivered(context, payload, 'mailedAt');
  if (!notice?.emailNotices) return;

  const { title, body, path } = renderNotice(notice);
  const { publicUrl } = context.settings;
  const footer = { label: 'Turn these mails off', url: `${publicUrl}/account` };
  await context.mail.send({
    to: notice.email,
    subject: `${notice.groupName}: ${title}`,
    headers: { 'List-Unsubscribe': `<${footer.url}>` },
    ...renderMail({
      heading: title,
      body,
      action: { label: 'Open in Fullside', url: publicUrl + path },
      footer,
    }),
  });
  await markDelivered(context, notice.id, 'mailedAt');
}

async function pushNotice(context: Context, payload: unknown) {
  const { db, push } = context;
  const notice = push && (await findUndelivered(context, payload, 'pushedAt'));
  if (!push || !notice) return;

  const devices = await db
    .selectFrom('devices')
    .select('token')
    .where('userId', '=', notice.userId)
    .execute();
  for (const { token } of devices)
    await push.send(token, { noticeId: notice.id, ...renderNotice(notice) });
  if (devices.length > 0) await markDelivered(context, notice.id, 'pushedAt');
}

/** The job queue's tasks. One that throws is tried again with back-off. */
export const noticeTasks = (context: Context): TaskList => ({
  mailNotice: (payload) => mailNotice(context, payload),
  pushNotice: (payload) => pushNotice(context, payload),
});
