import {FakeStorage} from '../../../test/fakes/FakeStorage';
import {createTokenStore} from './tokenStore';

let mockKeychainPassword: string | null = null;

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () =>
    mockKeychainPassword !== null && {password: mockKeychainPassword},
  setGenericPassword: async (_username: string, password: string) => {
    mockKeychainPassword = password;
  },
  resetGenericPassword: async () => {
    mockKeychainPassword = null;
  },
}));

test('the token survives a restart', async () => {
  const storage = new FakeStorage();
  await createTokenStore(storage).setToken('token-1');

  expect(await createTokenStore(storage).getToken()).toBe('token-1');
});

test('a new installation erases the token of the previous one', async () => {
  await createTokenStore(new FakeStorage()).setToken('token-1');

  expect(await createTokenStore(new FakeStorage()).getToken()).toBeNull();
  expect(mockKeychainPassword).toBeNull();
});

test('clearToken erases the keychain item', async () => {
  const tokenStore = createTokenStore(new FakeStorage());
  await tokenStore.setToken('token-1');

  await tokenStore.clearToken();

  expect(mockKeychainPassword).toBeNull();
});
