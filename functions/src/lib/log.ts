export type LogFields = Record<string, unknown>;

/** An event is a fixed name such as "sweep.behind". Its fields are ids, counts and `error`. */
export type Log = Record<'info' | 'warn' | 'error', (event: string, fields?: LogFields) => void>;

export interface LogEntry extends LogFields {
  severity: 'INFO' | 'WARNING' | 'ERROR';
  event: string;
  message: string;
}

const IDENTIFIER = /^[\w./:-]{0,400}$/;
const LINK_TOKEN = /(^|[./:])[\w-]{43}($|[./:])/;
const STACK_FRAMES = 12;
const CAUSES = 3;

/** An error's message is left out, since libraries quote addresses and content in theirs. */
function describe(error: unknown, depth = 0): LogFields {
  if (!(error instanceof Error)) return { name: typeof error };
  // A failed fetch, or work done side by side, says what went wrong only in the error inside it.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return {
    name: error.name,
    ...('code' in error && { code: safe(error.code) }),
    ...(cause instanceof Error && depth < CAUSES && { cause: describe(cause, depth + 1) }),
    frames: frames.slice(0, STACK_FRAMES).map((line) => line.trim()),
  };
}

/** Only what looks like an id or a number gets through, so a slip cannot log someone's words. */
function safe(value: unknown): unknown {
  if (value instanceof Error) return describe(value);
  if (Array.isArray(value)) return value.map(safe);
  const allowed =
    typeof value === 'string'
      ? IDENTIFIER.test(value) && !LINK_TOKEN.test(value)
      : value === null || typeof value !== 'object';
  return allowed ? value : '[withheld]';
}

export function createLog(write: (entry: LogEntry) => void): Log {
  function at(severity: LogEntry['severity']): Log['info'] {
    return (event, { error, ...fields } = {}) =>
      write({
        ...Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, safe(value)])),
        ...(error !== undefined && { error: describe(error) }),
        severity,
        event,
        message: event,
      });
  }
  return { info: at('INFO'), warn: at('WARNING'), error: at('ERROR') };
}
