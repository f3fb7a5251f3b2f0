export const auth = {
  defaultDisplayName: 'Pilgrim',
  sessionEnded: 'You were signed out. Sign in again to continue; nothing on this phone was lost.',
  signIn: {
    action: 'Sign in',
    title: 'Welcome, pilgrim',
    intro: 'Sign in to track your walk, keep a journal and bring your family along.',
    link: 'Back to sign-in',
  },
  offline: 'No signal. Signing in needs a connection.',
  signUp: {
    title: 'Join Vieira',
    intro: 'Your walks are private. Nobody sees where you are unless you choose so.',
    action: 'Create account',
    link: 'Create an account',
  },
  reset: {
    title: 'New password',
    intro: 'We will email you a link to choose a new password.',
    action: 'Send reset link',
    link: 'Forgot your password?',
    sent: 'If {{email}} has an account, a link is on its way.',
  },
  fields: {
    email: 'Email',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    displayName: 'Your name',
    displayNameHint: 'Followers and other pilgrims see this. A first name is enough.',
  },
  refusal: {
    wrongCredentials: 'That email and password do not match.',
    emailInUse: 'This email already has an account. Sign in instead.',
    tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
    accountDisabled: 'This account has been suspended.',
  },
};
