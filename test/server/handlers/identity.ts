import {
  addSpace,
  addUser,
  authenticate,
  database,
  findSpace,
  toSpace,
} from '../database';
import {handle, refuse} from '../endpoint';

export const SIGN_IN_CODE = '012345';

export const identityHandlers = [
  handle('requestCode', () => ({resendAfterSeconds: 30})),

  handle('verifyCode', ({signInRequest: {email, code}}) => {
    if (code !== SIGN_IN_CODE) {
      refuse(422, {code: 'wrong_code', remainingAttemptCount: 4});
    }
    const {token, profile} =
      database.users.find(user => user.profile.email === email) ??
      addUser({email, nickname: null});
    return {token, user: profile};
  }),

  handle('signOut', () => undefined),

  handle('getMe', (_args, token) => authenticate(token).profile),

  handle('updateMe', ({profileUpdate}, token) =>
    Object.assign(authenticate(token).profile, profileUpdate),
  ),

  handle('listSpaces', (_args, token) =>
    authenticate(token).spaces.map(toSpace),
  ),

  handle('createSpace', ({createSpaceRequest: {id, name, purpose}}, token) =>
    toSpace(addSpace({id, name, purpose}, authenticate(token))),
  ),

  handle('updateSpace', ({spaceId, updateSpaceRequest: update}, token) =>
    toSpace(
      Object.assign(findSpace(token, spaceId), update, {
        version: update.version + 1,
      }),
    ),
  ),
];
