import * as v from 'valibot';

export const ErrorResponseSchema = v.object({
  error: v.looseObject({ code: v.string(), message: v.string() }),
});
