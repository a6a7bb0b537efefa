import type { Locator, Page } from '@playwright/test';

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** Filters on visibility, because the stack navigator keeps earlier screens in the DOM. */
export const getVisibleText = (scope: Page | Locator, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

/** The topmost bottom sheet. */
export const getDialog = (page: Page) => page.getByRole('dialog').last();
