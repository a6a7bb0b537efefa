import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { TopSheetPortal } from '../../components/ui';
import { useExceededLimit } from '../exceeded-limit';
import { UpgradeSheet } from './UpgradeSheet';

/** Mounted once. Opens when any mutation fails on a plan limit, also above another sheet. */
export function UpgradePrompt() {
  const queryClient = useQueryClient();
  const { exceededLimit, clearExceededLimit } = useExceededLimit();
  if (!exceededLimit) return null;
  return (
    <TopSheetPortal>
      {/* The portal's root host is outside the account's provider. */}
      <QueryClientProvider client={queryClient}>
        <UpgradeSheet {...exceededLimit} onClose={clearExceededLimit} />
      </QueryClientProvider>
    </TopSheetPortal>
  );
}
