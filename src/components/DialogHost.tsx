import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface DialogHostState {
  isDialogOpen: boolean;
  banner: ReactNode;
  changeOpenCount(difference: number): void;
}

const DialogHostContext = createContext<DialogHostState>({
  isDialogOpen: false,
  banner: null,
  changeOpenCount() {},
});

interface DialogHostProps {
  /** Shown beside every dialog, above its scrim. */
  banner: ReactNode;
  children: ReactNode;
}

/** Draws dialogs over `children`, and hides `children` from screen readers meanwhile. */
export function DialogHost({
  banner,
  children,
}: DialogHostProps): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const isDialogOpen = openCount > 0;
  const changeOpenCount = useCallback(
    (difference: number) => setOpenCount(count => count + difference),
    [],
  );
  const state = useMemo(
    () => ({ isDialogOpen, banner, changeOpenCount }),
    [isDialogOpen, banner, changeOpenCount],
  );
  return (
    <DialogHostContext value={state}>
      <View style={styles.fill}>
        <Portal.Host>
          <View
            collapsable={false}
            aria-hidden={isDialogOpen}
            style={styles.fill}
          >
            {children}
          </View>
        </Portal.Host>
      </View>
    </DialogHostContext>
  );
}

export function useIsDialogOpen(): boolean {
  return useContext(DialogHostContext).isDialogOpen;
}

/** Counts the calling component as an open dialog while it is mounted. Returns the host's banner. */
export function useDialogBanner(): ReactNode {
  const { banner, changeOpenCount } = useContext(DialogHostContext);
  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [changeOpenCount]);
  return banner;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
