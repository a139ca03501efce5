import { HttpError } from './HttpError.ts';
import type { Server } from './Server.ts';

const MAX_DELIMITER_COUNT = 100_000;

/** Each JSON value follows one of these characters. Those inside strings count too, so it is an upper bound. */
function hasTooManyValues(json: string): boolean {
  const delimiterCount = json.split(/[,[{]/, MAX_DELIMITER_COUNT + 2).length - 1;
  return delimiterCount > MAX_DELIMITER_COUNT;
}

/**
 * Bounds the number of values in a JSON body before parsing it, because 5 MB of empty objects take about 100 MB of
 * heap. The status is 413, after which a device halves its batch.
 */
export function registerJsonParser(server: Server): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (!hasTooManyValues(json)) return parseJson(request, json, done);
    done(
      new HttpError('payload_too_large', `The body is limited to ${MAX_DELIMITER_COUNT} commas and opening brackets`),
    );
  });
}
