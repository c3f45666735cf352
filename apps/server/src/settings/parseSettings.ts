import * as v from 'valibot';
import { OperatorError } from '../OperatorError';

export type Settings<Entries extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Entries, undefined>
>;

/** Names every missing or invalid variable. Messages omit the values, which may be secrets. */
export function parseSettings<Entries extends v.ObjectEntries>(
  entries: Entries,
  environment: NodeJS.ProcessEnv,
): Settings<Entries> {
  const values = Object.fromEntries(
    Object.keys(entries).map(name => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const result = v.safeParse(v.object(entries), values, {
    abortPipeEarly: true,
  });
  if (result.success) {
    return result.output;
  }
  throw new OperatorError(
    result.issues
      .map(
        issue =>
          `Environment variable ${v.getDotPath(issue)} ${issue.input === undefined ? 'is not set' : issue.message}; see .env.example.`,
      )
      .join('\n'),
  );
}
