import {isIP} from 'node:net';
import {resolve} from 'node:path';
import {z} from 'zod';
import {isHomeNumber, toE164} from '#contract';

// Each type pairs a schema with the words that finish "SAIDSO_… must be".

const port = z.coerce.number().int().min(0).max(65535);

const listOf = item =>
  z
    .string()
    .transform(value =>
      value
        .split(/[,;\n]/)
        .map(part => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item).min(1));

const matching = (pattern, shape) =>
  z
    .string()
    .transform(value => pattern.exec(value)?.groups)
    .pipe(z.object(shape));

export const text = expected => ({expected, schema: z.string()});

export const path = expected => ({
  expected,
  schema: z.string().transform(value => resolve(value)),
});

export const oneOf = (...values) => ({
  expected: `one of ${values.join(', ')}`,
  schema: z.enum(values),
});

export const flag = {expected: 'true or false', schema: z.stringbool()};

export const count = {
  expected: 'a whole number above zero',
  schema: z.coerce.number().int().positive(),
};

export const secret = {
  expected: 'at least 32 characters long',
  schema: z.string().min(32),
};

export const singlePort = {expected: 'a port, such as 40000', schema: port};

export const portRange = {
  expected: 'a range of ports, such as 20000-20999',
  schema: matching(/^(?<first>\d+) ?- ?(?<last>\d+)$/, {
    first: port,
    last: port,
  }).refine(({first, last}) => first > 0 && first < last),
};

export const address = example => ({
  expected: `an IP address and a port, such as ${example}`,
  schema: matching(/^\[?(?<host>.+?)]?:(?<port>\d+)$/, {
    host: z
      .string()
      .overwrite(host => (host === 'localhost' ? '127.0.0.1' : host))
      .refine(isIP),
    port,
  }),
});

export const ipAddress = {
  expected: 'an IPv4 address, such as 203.0.113.7',
  schema: z.ipv4(),
};

export const networks = {
  expected:
    'addresses or networks with commas between, such as 203.0.113.7,198.51.100.0/24',
  schema: listOf(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
};

export const phoneNumbers = {
  expected:
    'US or Canadian numbers with commas between, such as +14155550188,+14165550188',
  schema: listOf(
    z.string().transform(toE164).pipe(z.string().refine(isHomeNumber)),
  ),
};

export const url = (protocol, example) => ({
  expected: `an address such as ${example}`,
  schema: z.url({protocol}),
});

export const origin = {
  expected: 'an address with no path, such as https://calls.example.com',
  schema: z
    .url({protocol: /^https?$/})
    .transform(value => new URL(value))
    .refine(({pathname}) => pathname === '/')
    .transform(parsed => parsed.origin),
};

export const appleTeam = {
  expected: 'the ten characters of an Apple team id',
  schema: z.string().regex(/^[A-Z0-9]{10}$/),
};

export const fingerprints = {
  expected: 'SHA-256 fingerprints written like AA:BB:…, with commas between',
  schema: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/),
  ),
};
