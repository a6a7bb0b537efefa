import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { createMountStack } from './mount-stack';
import { runAfterDismissal, SheetFrame } from './SheetFrame';

type ConfirmOptions = {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type ConfirmRequest = ConfirmOptions & { resolve: (confirmed: boolean) => void };

const useConfirmStore = create<{ request?: ConfirmRequest }>(() => ({}));

// iOS presents a modal only from the topmost one, so every sheet mounts a host.
const useIsTopHost = createMountStack();

function resolveConfirmation(confirmed: boolean) {
  const { request } = useConfirmStore.getState();
  useConfirmStore.setState({ request: undefined });
  runAfterDismissal(() => request?.resolve(confirmed));
}

/** Shows a confirmation sheet, and resolves to true if the user presses `confirmLabel`. */
export function requestConfirmation(options: ConfirmOptions) {
  useConfirmStore.getState().request?.resolve(false);
  return new Promise<boolean>((resolve) =>
    useConfirmStore.setState({ request: { ...options, resolve } }),
  );
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { request } = useConfirmStore();
  const isTopHost = useIsTopHost();

  if (!request || !isTopHost) return null;
  const footer = (
    <>
      <Button
        variant={request.danger ? 'danger' : 'action'}
        label={request.confirmLabel}
        onPress={() => resolveConfirmation(true)}
      />
      <Button
        variant="secondary"
        label={request.cancelLabel ?? t('common.cancel')}
        onPress={() => resolveConfirmation(false)}
      />
    </>
  );
  return (
    <SheetFrame
      title={request.title}
      subtitle={request.body}
      footer={footer}
      onClose={() => resolveConfirmation(false)}
    />
  );
}
