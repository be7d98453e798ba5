import { PortalProvider } from '@gorhom/portal';
import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from './double-tap-guard';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, which screen readers skip while any sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const pathname = usePathname();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
      <DoubleTapGuard contentKey={`${pathname} ${openSheetCount}`} />
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
