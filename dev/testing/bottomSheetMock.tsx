import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle } from 'react';

/** Unlike the library's mock, this renders under the provider, outside the screen, as the real modal does. */
function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present: () => undefined }));
  return <Portal>{children}</Portal>;
}

export const bottomSheetMock = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  useBottomSheetInternal: () => null,
};
