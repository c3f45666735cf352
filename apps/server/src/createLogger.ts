import { pino, type DestinationStream, type Logger } from 'pino';

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        // Other properties of database, SMTP and HTTP errors hold personal data.
        err: ({ name, message, stack }: Error) => ({ name, message, stack }),
      },
    },
    destination,
  );
}
