import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

// Sheets render through a portal above the navigator. React Native's Modal is not used, because iOS cannot
// present the document picker, the share sheet or a second Modal while one is showing or dismissing.

const OpenSheetIdsContext = createContext<readonly string[]>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<readonly string[]>>>(() => {});

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<readonly string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

/** Draws the open sheets above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = use(OpenSheetIdsContext).length > 0;
  return (
    <View style={styles.fill}>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <PortalHost name="root" />
    </View>
  );
}

/** Registers the calling sheet while it is mounted, and returns whether a later sheet covers it. */
export function useIsSheetCovered(): boolean {
  const sheetId = useId();
  const openSheetIds = use(OpenSheetIdsContext);
  const setOpenSheetIds = use(SetOpenSheetIdsContext);
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);
  return openSheetIds.slice(0, -1).includes(sheetId);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
