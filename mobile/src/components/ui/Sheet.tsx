import { ConfirmHost } from './confirm';
import { PortalHost } from './portal';
import { Row, Rows, type RowProps } from './Row';
import { runAfterDismissal, SheetFrame, type SheetFrameProps } from './SheetFrame';
import { ToastHost } from './toast';

/** Where questions and toasts appear: once at the app's root, and again above each sheet. */
export function Overlays() {
  return (
    <>
      <PortalHost />
      <ConfirmHost />
      <ToastHost />
    </>
  );
}

export type SheetProps = SheetFrameProps;

/** A bottom sheet. It is open while it is mounted: `{open && <Sheet … />}`. */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} overlays={<Overlays />} />;
}

export type MenuItem = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'danger'> & {
  onPress: () => void;
};

type MenuSheetProps = SheetProps & { items: (MenuItem | false | undefined)[] };

/** A sheet of things to do. It closes before the chosen one runs. */
export function MenuSheet({ items, children, ...sheet }: MenuSheetProps) {
  function selectItem({ onPress }: MenuItem) {
    sheet.onClose();
    runAfterDismissal(onPress);
  }

  return (
    <Sheet {...sheet}>
      {children}
      <Rows>
        {items.map(
          (item, index) =>
            item && <Row key={index} {...item} trailing={null} onPress={() => selectItem(item)} />,
        )}
      </Rows>
    </Sheet>
  );
}
