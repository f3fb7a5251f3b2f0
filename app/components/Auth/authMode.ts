export type AuthMode = 'signIn' | 'signUp' | 'reset';

export interface AuthFormProps {
  initialEmail: string;
  /** Switches to another form, which starts with `email`. */
  onModeChange: (mode: AuthMode, email: string) => void;
}
