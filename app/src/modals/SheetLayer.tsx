import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

let openLayers = 0;

/**
 * Puts a sheet over the whole window. iOS drops or freezes a modal that opens or closes together
 * with another, so there only the first sheet is one.
 */
export function SheetLayer({title, onClose, children}: Props): ReactElement {
  const [overlaid] = useState(() => Platform.OS === 'ios' && openLayers > 0);
  useEffect(() => {
    if (overlaid) Keyboard.dismiss();
    openLayers += 1;
    return () => {
      openLayers -= 1;
    };
  }, [overlaid]);

  if (overlaid) return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
