import escapeHtml from 'escape-html';

type Link = { label: string; url: string };
type Letter = { heading: string; body: string; action?: Link; footer?: Link };

const anchor = ({ label, url }: Link, style: string) =>
  `<p style="margin:24px 0 0"><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></p>`;

const button =
  'display:inline-block;padding:14px 24px;border-radius:13px;background:#F0B429;color:#171717;font-weight:700;text-decoration:none';

/** The plain and HTML parts of a mail. Everything handed in is text and stays text. */
export function renderMail({ heading, body, action, footer }: Letter) {
  const links = [action, footer].flatMap((link) => (link ? `${link.label}: ${link.url}` : []));
  return {
    text: [heading, body, ...links].join('\n\n'),
    html: `<div style="max-width:480px;margin:auto;font:16px/1.5 'Open Sans',Arial,sans-serif;color:#171717">
<div style="padding:16px 24px;border-radius:20px 20px 0 0;background:#101012;color:#F0B429;font-size:20px;font-weight:700">Fullside</div>
<div style="padding:24px;border:1px solid #E5E5E8;border-radius:0 0 20px 20px;background:#FFFFFF">
<h1 style="margin:0 0 8px;font-size:22px">${escapeHtml(heading)}</h1>
<p style="margin:0;white-space:pre-line">${escapeHtml(body)}</p>
${action ? anchor(action, button) : ''}${footer ? anchor(footer, 'color:#5B6472;font-size:13px') : ''}
</div></div>`,
  };
}
