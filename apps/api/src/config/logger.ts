import { LRUCache } from 'lru-cache';
import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { Unavailable } from '../lib/unavailable';

const HIDDEN = '[hidden]';
const SECRET_FIELD = /phone|mobile|token|code$|password|secret|authorization|cookie|idnumber/i;
const MAX_DEPTH = 4;

// A record's id is matched first so that it is kept. Any other four digits may be a passcode, a code or a phone.
const ID_OR_DIGITS = /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})|\p{Nd}(?:[ -]?\p{Nd}){3,}/giu;

function scrubText(text: string): string {
  return text
    .replace(/(\w:\/\/)(?:\S*@)?([^\s/?]+)\S*/g, '$1$2')
    .replace(/\beyJ[\w.-]+|\bBearer +\S+/g, HIDDEN)
    .replace(/(: |value )".*"|(=)\(.*\)/g, `$1$2${HIDDEN}`)
    .replace(ID_OR_DIGITS, (_digits, id: string | undefined) => id ?? HIDDEN);
}

/** Only known fields are kept: pg's errors carry rows, and HTTP clients' carry whole requests. */
function describeError(error: Error & { code?: unknown; constraint?: unknown }, depth: number): object {
  return {
    type: error.constructor.name,
    message: scrubText(error.message),
    code: typeof error.code === 'string' ? error.code : undefined,
    constraint: error.constraint,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: scrub(error.cause, depth + 1),
  };
}

function scrub(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return scrubText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_DEPTH) return HIDDEN;
  if (value instanceof Error) return describeError(value, depth);
  if (Array.isArray(value)) return value.map((item) => scrub(item, depth + 1));
  return scrubFields(value, depth);
}

function scrubFields(fields: object, depth = 0): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, SECRET_FIELD.test(name) ? HIDDEN : scrub(value, depth + 1)]),
  );
}

/** JSON lines that hold no phone, wallet number, token, code or passcode. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }), log: (fields) => scrubFields(fields) },
      serializers: { err: (described: unknown) => described, msg: (message: string) => scrubText(message) },
    },
    destination,
  );
}

const saidLately = new LRUCache<string, true>({ max: 100, ttl: 30_000 });

/** For a trouble that every request meets while it lasts: one line in 30 s. */
export function warnSparingly(log: Logger, message: string): void {
  if (saidLately.has(message)) return;
  saidLately.set(message, true);
  log.warn(message);
}

/** An outage is reported sparingly, and any other failure in full. */
export function logFailure(log: Logger, error: unknown, message: string, fields: object = {}): void {
  if (error instanceof Unavailable) warnSparingly(log, error.message);
  else log.error({ err: error, ...fields }, message);
}
