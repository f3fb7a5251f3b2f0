export type AuthMode = 'signIn' | 'signUp' | 'reset' | 'code';

export interface AuthFormProps {
  initialEmail: string;
  /** Switches to another form, which starts with `email`. */
  onModeChange: (mode: AuthMode, email: string) => void;
}
