import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface, type Tone } from '../../theme';
import { KeyboardStickyFooter, FormScrollView } from './keyboard';
import { useRefreshControl } from './refresh-control';
import { Stripes } from './Stripes';

/** What every page shows under its header. The app puts the offline strip here. */
export const PageBanner = createContext<ReactNode>(null);

export type PageProps = {
  header: ReactNode;
  /** The body's background. The header is always dark. */
  tone?: Tone;
  /** Pinned at the bottom, above the keyboard: the main button goes here. */
  footer?: ReactNode;
  /** `padded` and `flush` scroll; `fixed` leaves scrolling to the children, such as a long list. */
  layout?: 'padded' | 'flush' | 'fixed';
  /** A tab bar below keeps clear of the home bar already. */
  aboveTabs?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

/** The edge and rhythm of a page, for a list that scrolls by itself. */
export const pagePadding = { padding: 20, gap: 24, flexGrow: 1 };

/** The frame of every screen. Most use it through `Screen`, which adds the title bar. */
export function Page({
  header,
  tone = 'dark',
  footer,
  layout = 'padded',
  aboveTabs,
  onRefresh,
  children,
}: PageProps) {
  const insets = useSafeAreaInsets();
  const banner = useContext(PageBanner);
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = aboveTabs ? 0 : insets.bottom;

  return (
    <Surface tone="dark" className="flex-1 bg-page">
      <Stripes />
      <View style={{ paddingTop: insets.top }}>{header}</View>
      {banner}
      <Surface
        tone={tone}
        role="main"
        className={`flex-1 ${tone === 'light' ? 'bg-white' : ''}`}
        style={{ paddingBottom: bottomInset }}
      >
        {layout === 'fixed' ? (
          <View className="flex-1">{children}</View>
        ) : (
          <FormScrollView
            footerHeight={footer ? footerHeight : 0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout === 'padded' ? pagePadding : { flexGrow: 1 }}
            refreshControl={refreshControl}
          >
            {children}
          </FormScrollView>
        )}
        {footer ? (
          <KeyboardStickyFooter>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              className="gap-2 border-t border-line bg-page px-5 py-3"
            >
              {footer}
            </View>
          </KeyboardStickyFooter>
        ) : null}
      </Surface>
    </Surface>
  );
}
