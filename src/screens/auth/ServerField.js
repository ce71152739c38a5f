import { z } from 'zod';
import Field from '../../components/Field';
import { CHOOSES_SERVER } from '../../services/platform/credentials';

/** A server's address as typed. HTTPS is assumed when no scheme is given. */
export const serverSchema = z
  .string()
  .trim()
  .transform((typed) => (/^https?:\/\//i.test(typed) ? typed : `https://${typed}`))
  .refine((url) => /^https?:\/\/[^\s/]\S*$/i.test(url), "Enter the address of your organisation's server.")
  .transform((url) => url.replace(/\/+$/, ''));

const ServerField = ({ control }) =>
  CHOOSES_SERVER && (
    <Field
      control={control}
      name="server"
      label="Server address"
      icon="server-outline"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="sites.example.com"
    />
  );

export default ServerField;
