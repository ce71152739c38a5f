import { z } from 'zod';
import { useServerForm } from '../../hooks/useServerForm';
import { admit, chooseServer } from '../../services/session/session';
import { useSession } from '../../stores/session.store';
import { serverSchema } from './ServerField';
import { visitorDrafting } from './visitor-drafting';

/** A form that signs in or registers at the server that it names. */
export const useAccountForm = (draftKey, call, schema, blank) =>
  useServerForm(
    schema.extend({ server: serverSchema, kept: z.boolean() }),
    { ...blank, server: useSession.getState().serverUrl, kept: false },
    async ({ server, kept, ...body }) => {
      await chooseServer(server);
      await admit(() => call(body), { kept });
    },
    visitorDrafting(draftKey),
  );
