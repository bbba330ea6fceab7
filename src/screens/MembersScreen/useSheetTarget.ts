import {useState} from 'react';

export interface SheetControl {
  visible: boolean;
  onClose: () => void;
}

interface SheetTarget<Target> {
  /** Outlives `visible`, so that the sheet keeps its content while it closes. */
  target: Target | undefined;
  /** Changes at each opening. As the sheet's key, it resets the sheet's state. */
  key: number;
  control: SheetControl;
  open: (target: Target) => void;
}

/** The state of a sheet that acts on one record. */
export function useSheetTarget<Target = void>(): SheetTarget<Target> {
  const [opening, setOpening] = useState<{key: number; target?: Target}>({
    key: 0,
  });
  const [visible, setVisible] = useState(false);
  return {
    target: opening.target,
    key: opening.key,
    control: {visible, onClose: () => setVisible(false)},
    open: target => {
      setOpening(({key}) => ({key: key + 1, target}));
      setVisible(true);
    },
  };
}
