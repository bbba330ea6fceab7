/** The demo users. Their sign-in codes arrive in the local inbox, like anyone's. */
export const TEST_LOGINS = {
  tess: {
    email: 'tess@demo.kaha.test',
    nickname: 'Tess',
    description: 'Owns the eatery (Manage)',
  },
  marco: {
    email: 'marco@demo.kaha.test',
    nickname: 'Marco',
    description: 'Her partner (Manage)',
  },
  ana: {
    email: 'ana@demo.kaha.test',
    nickname: 'Ana',
    description: 'The cook (Add)',
  },
  liza: {
    email: 'liza@demo.kaha.test',
    nickname: 'Liza',
    description: 'The bookkeeper (View)',
  },
  rico: {
    email: 'rico@demo.kaha.test',
    nickname: 'Rico',
    description: 'Not a member of the eatery',
  },
};

export type DemoUserName = keyof typeof TEST_LOGINS;
