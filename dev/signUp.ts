import type {Space} from '../src/api/generated';
import {createApiClient} from './apiClient';
import type {ApiClient} from './apiOperations';
import {TIME_ZONE} from './dates';
import {Inbox} from './Inbox';
import type {Stack} from './stack';

export interface SignedInUser {
  id: string;
  email: string;
  nickname: string;
  token: string;
  api: ApiClient;
  personalSpace: Space;
}

/** Signs in with the emailed code and completes the profile, as the app does. */
export async function signUp(
  stack: Stack,
  {email, nickname}: {email: string; nickname: string},
): Promise<SignedInUser> {
  const anonymousApi = createApiClient(stack.apiUrl);
  await anonymousApi.requestCode({codeRequest: {email}});
  const code = await new Inbox(stack.inboxUrl).takeSignInCode(email);
  const {token, user} = await anonymousApi.verifyCode({
    signInRequest: {email, code, timeZone: TIME_ZONE},
  });
  const api = createApiClient(stack.apiUrl, token);
  await api.updateMe({profileUpdate: {nickname}});
  const [personalSpace] = await api.listSpaces();
  return {id: user.id, email, nickname, token, api, personalSpace};
}
