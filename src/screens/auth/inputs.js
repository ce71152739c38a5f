export const EMAIL_INPUT = {
  name: 'email',
  label: 'E-mail',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
};

export const PASSWORD_INPUT = { name: 'password', label: 'Password', icon: 'lock-closed-outline', secret: true };

export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  placeholder: 'At least 8 characters',
};
