export interface Gate {
  /** A resolver awaits this to delay its response. */
  opened: Promise<void>;
  open: () => void;
}

export function createGate(): Gate {
  let open!: () => void;
  const opened = new Promise<void>(resolve => {
    open = resolve;
  });
  return {opened, open};
}
