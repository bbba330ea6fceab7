import {getErrorMessage} from '../api/errors';
import {showSnackbar} from '../components/organisms/Snackbar';
import {useConfirm, type ConfirmOptions} from './useConfirm';

type ConfirmedRequest = (
  options: ConfirmOptions,
  send: () => Promise<{error?: unknown}>,
) => Promise<boolean>;

/** Confirms a destructive request, sends it and reports a failure. Resolves to true on success. */
export function useConfirmedRequest(): ConfirmedRequest {
  const confirm = useConfirm();
  return async (options, send) => {
    if (!(await confirm({isDestructive: true, ...options}))) {
      return false;
    }
    const {error} = await send();
    if (error) {
      showSnackbar({message: getErrorMessage(error)});
    }
    return !error;
  };
}
