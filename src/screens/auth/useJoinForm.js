import { registerSchema, signInSchema } from '@field-service/rules';
import { z } from 'zod';
import { useServerForm } from '../../hooks/useServerForm';
import { register, signIn } from '../../services/api/account';
import { joinWorkspace } from '../../services/api/workspace';
import { tellAlreadyJoined } from '../../services/links/follow-links';
import { keepLink, linkTo } from '../../services/platform/links';
import { admit } from '../../services/session/session';
import { useSession } from '../../stores/session.store';
import { visitorDrafting } from './visitor-drafting';

// The account may be this person's own, from an earlier try whose answer was lost.
const registerOrSignIn = (account) =>
  register(account).catch((refusal) => {
    if (refusal.code !== 'email_taken') throw refusal;
    return signIn(account).catch((error) => Promise.reject(error.code === 'sign_in_failed' ? refusal : error));
  });

const WAYS = {
  register: { schema: registerSchema, call: registerOrSignIn },
  signIn: { schema: signInSchema, call: signIn },
  signedIn: { schema: z.object({}) },
};

/** A form that gets an account in one of the `WAYS`, joins with the invite's code and goes on to the tasks. */
export const useJoinForm = (way, { code, workspaceName, name, email }) =>
  useServerForm(
    WAYS[way].schema.extend({ kept: z.boolean() }),
    { name: name ?? '', email: email ?? '', password: '', kept: true },
    async ({ kept, ...account }) => {
      if (WAYS[way].call) await admit(() => WAYS[way].call(account), { kept });
      if (useSession.getState().member) return tellAlreadyJoined();
      keepLink(linkTo('tasks'));
      await admit(() => joinWorkspace({ code }));
    },
    // The code would name the invite best, but it must not be stored.
    visitorDrafting(`join:${workspaceName}:${name}:${email}`),
  );
