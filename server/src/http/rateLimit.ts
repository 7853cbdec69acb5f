import { isIPv6 } from 'node:net';
import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { respondWithError } from './errorResponse.ts';

const WINDOW_SECONDS = 60;
const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** One subscriber controls a whole IPv6 /64, so that prefix is one client. */
export function getClientKey(address: string): string {
  const isIpv4Mapped = address.includes('.');
  if (!isIPv6(address) || isIpv4Mapped) {
    return address;
  }
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const prefixGroups = [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return prefixGroups.map((group) => parseInt(group, 16)).join(':');
}

/** `X-Forwarded-For` is read from the right and only through `trustedProxies`, so a client cannot forge it. */
export function createRateLimit(
  limitPerMinute: number,
  trustedProxies: string[],
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const limiter = new RateLimiterMemory({ points: limitPerMinute, duration: WINDOW_SECONDS });
  const isTrustedProxy = proxyAddress.compile(trustedProxies);

  return async (context, next) => {
    try {
      await limiter.consume(getClientKey(proxyAddress(context.env.incoming, isTrustedProxy)));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      context.header('Retry-After', String(Math.ceil(rejection.msBeforeNext / 1000)));
      return respondWithError(context, 'rateLimited', `The limit is ${limitPerMinute} requests per minute`);
    }
    return next();
  };
}
