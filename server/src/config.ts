import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';

/** Each worker holds both models in memory, so the default stays low on large hosts. */
const MAX_DEFAULT_WORKER_COUNT = 2;

const positiveInteger = z.coerce.number().int().positive();
const commaSeparatedList = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''));

function isProxyList(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

const addressSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
});

const environmentSchema = addressSchema.extend({
  RECOGNITION_MODEL_DIRECTORY: z.string({ error: 'Required: the directory that holds the model files' }),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(60),
  WORKER_COUNT: positiveInteger.default(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
  MAX_PENDING_REQUESTS: positiveInteger.default(16),
  TRUSTED_PROXIES: commaSeparatedList.refine(isProxyList, 'Expected IP addresses, CIDR ranges or "loopback"'),
  CORS_ORIGINS: commaSeparatedList,
});

export interface ServerAddress {
  host: string;
  port: number;
}

export interface ServerConfig extends ServerAddress {
  modelDirectory: string;
  rateLimitPerMinute: number;
  workerCount: number;
  maxPendingRequestCount: number;
  /** Addresses, CIDR ranges or `proxy-addr` names whose `X-Forwarded-For` header is accepted. */
  trustedProxies: string[];
  corsOrigins: string[];
}

/** An empty variable counts as unset. */
function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv) {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    throw new Error(`Invalid environment variables\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** npm runs a script in its package's directory and records the user's directory in `INIT_CWD`. */
export function resolveUserPath(path: string, environment: NodeJS.ProcessEnv = process.env): string {
  return resolve(environment.INIT_CWD ?? '.', path);
}

export function formatServerUrl({ host, port }: ServerAddress): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function readServerAddress(environment: NodeJS.ProcessEnv): ServerAddress {
  const { HOST, PORT } = parseEnvironment(addressSchema, environment);
  return { host: HOST, port: PORT };
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    modelDirectory: resolveUserPath(variables.RECOGNITION_MODEL_DIRECTORY, environment),
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    workerCount: variables.WORKER_COUNT,
    maxPendingRequestCount: variables.MAX_PENDING_REQUESTS,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
  };
}
