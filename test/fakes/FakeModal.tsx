import {useEffect, type ReactNode} from 'react';
import type {ModalProps} from 'react-native-modal';

/** react-native-modal without its animations, whose frames would run outside `act`. */
export function FakeModal({
  isVisible,
  onModalHide,
  children,
}: ModalProps): ReactNode {
  useEffect(() => {
    if (!isVisible) {
      onModalHide();
    }
  }, [isVisible, onModalHide]);
  return isVisible ? children : null;
}
