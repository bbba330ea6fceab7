import {showSnackbar} from '../components/organisms/Snackbar';
import {i18n} from '../i18n/i18n';
import {getProblem} from './errors';

const MAX_RESEND_COUNT = 3;

/**
 * Calls `send` with `version`. After a 409 it resends on the current version
 * and tells the user whose change was replaced. Rejects like `send`.
 */
export async function saveLastWriteWins<Result>(
  version: number,
  send: (version: number) => Promise<Result>,
  remainingResendCount = MAX_RESEND_COUNT,
): Promise<Result> {
  try {
    return await send(version);
  } catch (error) {
    const conflict = getProblem(error, 'version_conflict');
    if (!conflict || remainingResendCount === 0) {
      throw error;
    }
    const {currentVersion, editedByName: name} = conflict;
    const result = await saveLastWriteWins(
      currentVersion,
      send,
      remainingResendCount - 1,
    );
    showSnackbar({
      message: name
        ? i18n.t('errors:conflictNotice.named', {name})
        : i18n.t('errors:conflictNotice.unnamed'),
    });
    return result;
  }
}
