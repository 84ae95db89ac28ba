import pickBy from 'lodash/pickBy';
import * as v from 'valibot';

import { collectFieldMessages } from '../../../src/domain/errors';
import type { App } from '../context';
import { HttpError } from '../http/HttpError';

const MAX_REPORTED_ISSUES = 50;

type RequestSchema = v.ObjectSchema<v.ObjectEntries, undefined>;

// Replaces Valibot's default messages, which are technical and echo the input.
function getFallbackMessage(issue: v.BaseIssue<unknown>): string {
  return issue.received === 'undefined' ? 'This is required' : "This isn't in the expected form";
}

function compileValidator(schema: RequestSchema, isQuery: boolean) {
  // An absent field is passed as undefined, so that it gets its own schema's message.
  const absentFields = Object.fromEntries(
    Object.keys(schema.entries).map((key) => [key, undefined]),
  );

  return (input: unknown) => {
    // An empty query parameter, such as `?cursor=`, counts as absent.
    const presentInput = isQuery ? pickBy(input as object) : input;
    const fields =
      typeof presentInput === 'object' ? { ...absentFields, ...presentInput } : presentInput;
    const result = v.safeParse(schema, fields, {
      abortPipeEarly: true,
      message: getFallbackMessage,
    });
    if (result.success) {
      return { value: result.output };
    }
    const messages = collectFieldMessages(result.issues.slice(0, MAX_REPORTED_ISSUES));
    return { error: new HttpError('invalidInput', result.issues[0].message, { fields: messages }) };
  };
}

/** Parses JSON bodies, and validates each route's params, query and body with Valibot. */
export function registerValidation(app: App): void {
  app.setValidatorCompiler<RequestSchema>(({ schema, httpPart }) =>
    compileValidator(schema, httpPart === 'querystring'),
  );

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Many clients send the JSON content type on calls that have no body.
      if (body === '') {
        done(null, undefined);
      } else {
        parseJson(request, body, done);
      }
    },
  );
}
