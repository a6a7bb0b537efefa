import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { createMountStack } from './mount-stack';

const usePortalStore = create<{ content?: ReactNode }>(() => ({}));
const useIsTopHost = createMountStack();
const IsInPortal = createContext(false);

/**
 * Renders an app-wide sheet inside the topmost open sheet, or at the root if none is open, since
 * iOS presents a modal only from the topmost one. Mount one portal at a time.
 */
export function TopSheetPortal({ children }: { children: ReactNode }) {
  useEffect(() => {
    usePortalStore.setState({ content: children });
    return () => usePortalStore.setState({ content: undefined });
  }, [children]);
  return null;
}

function PortalContent() {
  const { content } = usePortalStore();
  return useIsTopHost() ? <IsInPortal value>{content}</IsInPortal> : null;
}

/** A sheet that the portal renders has a host too, which must not render that sheet again. */
export function PortalHost() {
  return useContext(IsInPortal) ? null : <PortalContent />;
}
