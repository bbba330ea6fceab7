import {
  useCallback,
  useReducer,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ConfirmContext,
  type Confirm,
  type ConfirmOptions,
} from '../../hooks/useConfirm';
import {Button} from '../atoms/Button';
import {Sheet} from './Sheet';
import {findHostId, reduceSheets, SheetStackContext} from './sheetStack';
import {SnackbarHost} from './Snackbar';

/** Hosts what is drawn over screens: sheets, the confirmation and snackbars. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const [sheets, dispatch] = useReducer(reduceSheets, []);
  const [options, setOptions] = useState<ConfirmOptions>();
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>(nextOptions => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    setIsVisible(true);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function submitAnswer(isConfirmed: boolean): void {
    setIsVisible(false);
    resolveRef.current?.(isConfirmed);
  }

  const confirmation = options ? (
    <Sheet
      isConfirmation
      visible={isVisible}
      title={options.title}
      message={options.message}
      onClose={() => submitAnswer(false)}
      footer={
        <>
          <Button
            label={options.confirmLabel}
            variant={options.isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={options.cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => submitAnswer(false)}
          />
        </>
      }
    />
  ) : null;

  return (
    <ConfirmContext value={confirm}>
      <SheetStackContext value={{sheets, dispatch, confirmation}}>
        {children}
        {findHostId(sheets) === undefined ? confirmation : null}
        <SnackbarHost />
      </SheetStackContext>
    </ConfirmContext>
  );
}
