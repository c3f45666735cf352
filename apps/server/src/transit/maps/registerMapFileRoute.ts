import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import fastifyStatic from '@fastify/static';
import * as v from 'valibot';
import { ApiError } from '../../http/ApiError';
import type { HttpServer } from '../../http/HttpServer';
import type { createTimetableFiles } from './createTimetableFiles';
import { formatMapFileUrl } from './formatMapFileUrl';
import type { OperatorMaps } from './loadOperatorMaps';

const IMMUTABLE = 'public, max-age=31536000, immutable';

export async function registerMapFileRoute(
  app: HttpServer,
  { filesByName }: OperatorMaps,
  getTimetableFiles: () => ReturnType<typeof createTimetableFiles>,
): Promise<void> {
  await app.register(fastifyStatic, {
    serve: false,
    contentType: false,
    immutable: true,
    maxAge: '1y',
  });
  app.get(
    formatMapFileUrl(':fileName'),
    {
      schema: {
        summary:
          'A network map, a station plan, or all lines or stops of the region',
        params: v.object({ fileName: v.string() }),
      },
    },
    async ({ params: { fileName }, headers }, reply) => {
      const file = filesByName.get(fileName);
      if (file) {
        return reply
          .type(file.contentType)
          .sendFile(basename(file.path), dirname(file.path));
      }
      const compressedJson =
        await getTimetableFiles().gzipReadersByName.get(fileName)?.();
      if (!compressedJson) {
        throw new ApiError(
          404,
          'map_file_not_found',
          'Parameter "fileName" names no current map file',
        );
      }
      reply
        .type('application/json')
        .headers({ 'cache-control': IMMUTABLE, vary: 'accept-encoding' });
      return headers['accept-encoding']?.includes('gzip')
        ? reply.header('content-encoding', 'gzip').send(compressedJson)
        : promisify(gunzip)(compressedJson);
    },
  );
}
