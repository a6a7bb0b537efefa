import { createElement, lazy, type ComponentType } from 'react';

const pendingResets = new Set<() => void>();

/** Makes every component whose import failed import again on its next mount. */
export function resetFailedImports() {
  pendingResets.forEach((reset) => reset());
  pendingResets.clear();
}

/**
 * React's `lazy`, which caches a rejected import permanently, made retryable. Render the result
 * inside `ErrorBoundary`, which resets it: a reset before the error is caught would retry in a loop.
 */
export function lazyWithRetry<Props extends object>(
  importComponent: () => Promise<{ default: ComponentType<Props> }>,
) {
  let component = lazy(loadComponent);

  async function loadComponent() {
    try {
      return await importComponent();
    } catch (error) {
      pendingResets.add(() => {
        component = lazy(loadComponent);
      });
      throw error;
    }
  }

  return function LazyComponent(props: Props) {
    return createElement(component as ComponentType<Props>, props);
  };
}
