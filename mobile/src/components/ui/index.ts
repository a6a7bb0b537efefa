// Evaluated eagerly, so that the reduced motion setting is known before the first animation.
import './motion';

export { Badge, Bib } from './Badge';
export { ErrorBoundary } from './ErrorBoundary';
export { Button, IconButton, type ButtonProps } from './Button';
export { Callout, ErrorCallout } from './Callout';
export { Card, FormCard, Section } from './Card';
export { Chip, Segmented, UnderlineTabs, type Option } from './choices';
export { requestConfirmation } from './confirm';
export { Icon, IconTile, tints, type IconName, type Tint } from './Icon';
export { KeyboardProvider } from './keyboard';
export { lazyWithRetry } from './lazy-with-retry';
export { Meter } from './Meter';
export { Entrance, LiveDot, Pop } from './motion';
export { NameText } from './NameText';
export { Page, PageBanner, pagePadding } from './Page';
export { TopSheetPortal } from './portal';
export { useRefreshControl } from './refresh-control';
export { CheckRow, Row, Rows } from './Row';
export { Screen, type ScreenProps } from './Screen';
export { MenuSheet, Overlays, Sheet, type MenuItem, type SheetProps } from './Sheet';
export {
  EmptyState,
  QueryState,
  ShowMore,
  Skeleton,
  SkeletonBlock,
  UnavailableState,
  type QueryResult,
} from './states';
export { statIcons } from './stat-icons';
export { StatTile } from './StatTile';
export { Stepper, type StepperProps } from './Stepper';
export { Stripes } from './Stripes';
export { Table } from './Table';
export { Text, type TextColor } from './Text';
export { showToast, showErrorToast } from './toast';
export { ControlLabel, Toggle } from './Toggle';
export { Touchable } from './Touchable';
export { Wordmark } from './Wordmark';
