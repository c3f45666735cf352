import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetRegistrationContext = createContext<
  (() => () => void) | null
>(null);

/** Renders sheets above `children`, which it hides from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  const isCovered = openSheetCount > 0;
  return (
    <SheetRegistrationContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetRegistrationContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
