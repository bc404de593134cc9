import { z, type ZodType } from 'zod';
import { translate } from '../../i18n';
import { MAX_PORT, type Endpoint } from '../../types/endpoint';
import { MIN_SENDER_PORT } from '../../types/repeater';

/** The text of a host field and a port field. */
export interface EndpointInput {
  host: string;
  port: string;
}

type HostError = 'hostRequired' | 'invalidIpAddress' | 'invalidHost';

const MAX_HOST_LENGTH = 253;
const MAX_OCTET = 255;
const PASTED_ADDRESS = /^(?:ws:\/\/)?([^:/]*)(?::([^:/]*))?\/?$/i;
const HOST_NAME_LABEL = /^[a-z\d]([a-z\d-]*[a-z\d])?$/;

/** Moves the port of a pasted `host:port` or `ws://host:port` into the port field. */
export function splitPastedAddress(input: EndpointInput): EndpointInput {
  const match = PASTED_ADDRESS.exec(input.host.trim());
  return match
    ? { host: match[1].trim(), port: match[2]?.trim() || input.port }
    : input;
}

export function formatEndpoint({ host, port }: Endpoint): string {
  return `${host}:${port}`;
}

/** Returns null unless `text` is a whole number from `minPort` to MAX_PORT. */
function parsePort(text: string, minPort: number): number | null {
  const port = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return port >= minPort && port <= MAX_PORT ? port : null;
}

function parseHost(text: string): { host: string } | { error: HostError } {
  const host = text.trim().toLowerCase();
  if (host === '') {
    return { error: 'hostRequired' };
  }
  if (/^[\d.,\s]+$/.test(host)) {
    return parseIpAddress(host);
  }
  const isHostName =
    host.length <= MAX_HOST_LENGTH &&
    host.split('.').every(label => HOST_NAME_LABEL.test(label));
  return isHostName ? { host } : { error: 'invalidHost' };
}

/** Accepts commas, which some keypads have in place of dots. Drops leading zeros, which resolvers read as octal. */
function parseIpAddress(text: string): { host: string } | { error: HostError } {
  const octets = text.split(/[.,]/).map(octet => octet.trim());
  const isValid =
    octets.length === 4 &&
    octets.every(octet => /^\d{1,3}$/.test(octet) && +octet <= MAX_OCTET);
  return isValid
    ? { host: octets.map(Number).join('.') }
    : { error: 'invalidIpAddress' };
}

function describePortRange(minPort: number): string {
  return translate('repeater.address.invalidPort', {
    minPort,
    maxPort: MAX_PORT,
  });
}

function createPortSchema(minPort: number): ZodType<number, string> {
  return z.string().transform((text, context) => {
    const port = parsePort(text, minPort);
    if (port === null) {
      context.addIssue({ code: 'custom', message: describePortRange(minPort) });
    }
    return port ?? z.NEVER;
  });
}

export const senderFormSchema = z.object({
  port: createPortSchema(MIN_SENDER_PORT),
});

/** The form schema for a host field and a port field. A port pasted with the host takes precedence. */
export const endpointFormSchema: ZodType<Endpoint, EndpointInput> = z
  .object({ host: z.string(), port: z.string() })
  .transform((input, context) => {
    const reject = (field: keyof EndpointInput, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const fields = splitPastedAddress(input);
    const parsed = parseHost(fields.host);
    const port = parsePort(fields.port, 1);
    if ('error' in parsed) {
      reject('host', translate(`repeater.address.${parsed.error}`));
    }
    if (port === null) {
      const isPastedPort = fields.port !== input.port;
      reject(isPastedPort ? 'host' : 'port', describePortRange(1));
    }
    return 'host' in parsed && port !== null
      ? { host: parsed.host, port }
      : z.NEVER;
  });
