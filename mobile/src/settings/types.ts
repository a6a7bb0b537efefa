import type { Group } from '@fullside/core/wire';

export type GroupSheetProps = { group: Group; onClose: () => void };
