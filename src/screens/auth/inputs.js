export const NAME_INPUT = { name: 'name', label: 'Name', icon: 'person-outline', autoComplete: 'name' };

export const EMAIL_INPUT = {
  name: 'email',
  label: 'E-mail',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
};

const PASSWORD_INPUT = { name: 'password', label: 'Password', icon: 'lock-closed-outline', secret: true };

export const OWN_PASSWORD_INPUT = { ...PASSWORD_INPUT, autoComplete: 'current-password' };

export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  placeholder: 'At least 8 characters',
};
