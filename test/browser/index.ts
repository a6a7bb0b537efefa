export { expect } from '@playwright/test';
export * from '../support';
export { auditScreen } from './audit';
export { test } from './fixtures';
export * from './locators';
export * from './play';
