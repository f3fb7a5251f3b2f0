export const TEST_PASSWORD = 'buen-camino';

/** Accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS = {
  walker: {
    displayName: 'Anna',
    email: 'anna@example.com',
    description: 'on the Francés since Sarria, with a finished Inglés',
  },
  newcomer: { displayName: 'Ben', email: 'ben@example.com', description: 'an empty account' },
};
