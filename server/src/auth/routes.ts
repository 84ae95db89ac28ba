import {
  PasswordChangeSchema,
  SignInSchema,
  SignUpSchema,
} from '../../../src/domain/accounts/account';
import { CredentialsSchema } from '../../../src/domain/responses';
import type { App, ServerContext } from '../context';
import { NO_CONTENT_RESPONSE } from '../http/schemas';
import { getBearerToken } from '../plugins/access';
import { changeMemberPassword, signInMember, signUpMember } from './queries';
import { revokeToken } from './tokens';

export function registerSignInRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'POST',
    url: '/auth/signup',
    schema: {
      summary: 'Create an account',
      security: [],
      body: SignUpSchema,
      response: { 201: CredentialsSchema },
    },
    handler: async ({ body }, reply) => reply.code(201).send(await signUpMember(database, body)),
  });

  app.route({
    method: 'POST',
    url: '/auth/signin',
    schema: {
      summary: 'Sign in',
      security: [],
      body: SignInSchema,
      response: { 200: CredentialsSchema },
    },
    handler: ({ body }) => signInMember(database, body),
  });
}

export function registerCredentialRoutes(app: App, { database }: ServerContext): void {
  app.route({
    method: 'POST',
    url: '/auth/signout',
    schema: { summary: "Revoke the caller's token", response: NO_CONTENT_RESPONSE },
    handler: async (request, reply) => {
      await revokeToken(database, getBearerToken(request));
      reply.code(204);
    },
  });

  app.route({
    method: 'PUT',
    url: '/me/password',
    schema: {
      summary: 'Change the password and sign out other devices',
      body: PasswordChangeSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async (request, reply) => {
      const caller = { uid: request.viewer.uid, token: getBearerToken(request) };
      await changeMemberPassword(database, caller, request.body);
      reply.code(204);
    },
  });
}
