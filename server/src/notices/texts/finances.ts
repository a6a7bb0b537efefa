const page = '/finances';

export const financeTexts = {
  payment_submitted: {
    title: '{{player}} paid {{amount}}',
    body: 'Dues for {{month}}, by {{method}}. Confirm it once the money has arrived.',
    page,
  },
  payment_confirmed: {
    title: 'Your payment of {{amount}} is confirmed',
    body: 'It counts toward your dues for {{month}}.',
    page,
  },
  payment_rejected: {
    title: 'Your payment of {{amount}} was rejected',
    body: 'You can pay again for {{month}}.',
    page,
  },
  payment_voided: {
    title: 'Your payment of {{amount}} was voided',
    body: 'It no longer counts toward your dues for {{month}}. Reason: {{reason}}',
    page,
  },
};
