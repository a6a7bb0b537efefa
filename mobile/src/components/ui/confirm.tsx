import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { Button } from './Button';
import { runAfterDismissal, SheetFrame } from './SheetFrame';

type ConfirmOptions = {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type ConfirmState = {
  /** iOS presents a sheet only from the topmost one, so each has a host and the last one asks. */
  hostIds: string[];
  request?: ConfirmOptions & { resolve: (confirmed: boolean) => void };
};

const confirmStore = createStore<ConfirmState>(() => ({ hostIds: [] }));

function resolveConfirmation(confirmed: boolean) {
  const { request } = confirmStore.getState();
  confirmStore.setState({ request: undefined });
  runAfterDismissal(() => request?.resolve(confirmed));
}

/** Asks before something that can't be taken back. `Alert.alert` does nothing in a browser. */
export function requestConfirmation(request: ConfirmOptions) {
  confirmStore.getState().request?.resolve(false);
  return new Promise<boolean>((resolve) =>
    confirmStore.setState({ request: { ...request, resolve } }),
  );
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const id = useId();
  const request = useStore(confirmStore, (state) =>
    state.hostIds.at(-1) === id ? state.request : undefined,
  );
  useEffect(() => {
    confirmStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, id] }));
    return () =>
      confirmStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((host) => host !== id) }));
  }, [id]);

  if (!request) return null;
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
