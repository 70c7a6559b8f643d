import proxyAddresses from '@fastify/proxy-addr';
import * as z from 'zod';
import { OperatorError } from './OperatorError.js';

const BOUNDARIES_URL =
  'https://raw.githubusercontent.com/vuski/admdongkor/3bc00489b76696db864bdbea4b19985cdfa8b403/ver20261001/HangJeongDong_ver20261001.geojson';

const count = z.coerce.number().int().min(0);
const port = count.max(65535);
const url = (protocol) => z.url({ protocol }).optional();
const shaped = (pattern) => z.string().regex(pattern).optional();

/** Becomes the test of whether an address is a proxy's. */
const proxies = z.string().transform((text, context) => {
  const ranges = text === 'none' ? [] : text.split(',').map((range) => range.trim());
  try {
    // Elsewhere a bare number counts hops. Here it would pass for an address.
    if (!/^\d+$/.test(text)) return proxyAddresses.compile(ranges);
  } catch {
    // Worded below.
  }
  context.issues.push({ code: 'custom', input: text });
  return z.NEVER;
});

// Each setting's name in code, its variable, what it must be, and its schema.
const SETTINGS = {
  port: ['PORT', 'a port number', port.default(3000)],
  host: ['HOST', 'an address', z.string().default('127.0.0.1')],
  dataDir: ['DATA_DIR', 'a folder', z.string().default('.data')],
  databaseUrl: [
    'DATABASE_URL',
    'a postgres:// URL',
    z
      .string()
      .regex(/^postgres(ql)?:/)
      .optional(),
  ],
  redisUrl: ['REDIS_URL', 'a redis:// URL', url(/^rediss?$/)],
  boundaries: ['BOUNDARIES', 'a file or folder', z.string().optional()],
  boundariesUrl: ['BOUNDARIES_URL', 'an http(s) URL', url(/^https?$/).default(BOUNDARIES_URL)],
  rateLimitScale: [
    'RATE_LIMIT_SCALE',
    'a positive number',
    z.coerce.number().positive().default(1),
  ],
  secret: ['SECRET', 'at least 32 characters', z.string().min(32).optional()],
  smsGatewayUrl: ['SMS_GATEWAY_URL', 'an http(s) URL', url(/^https?$/)],
  smsGatewayToken: ['SMS_GATEWAY_TOKEN', 'text', z.string().optional()],
  noticeTextsPerDay: ['NOTICE_TEXTS_PER_DAY', 'a whole number', count.default(2000)],
  codeTextsPerDay: ['CODE_TEXTS_PER_DAY', 'a whole number', count.default(5000)],
  photoStorageBytes: [
    'PHOTO_STORAGE_MB',
    'a whole number',
    count.default(20_000).transform((megabytes) => megabytes * 2 ** 20),
  ],
  blockedWordsFile: ['BLOCKED_WORDS_FILE', 'a text file', z.string().optional()],
  reviewCode: [
    'REVIEW_CODE',
    'six digits, not all the same',
    z
      .string()
      .regex(/^(\d)(?!\1{5})\d{5}$/)
      .optional(),
  ],
  operatorContact: ['OPERATOR_CONTACT', 'text', z.string().optional()],
  privacyOfficer: ['PRIVACY_OFFICER', 'text', z.string().optional()],
  smsProvider: ['SMS_PROVIDER', 'text', z.string().optional()],
  publicUrl: ['PUBLIC_URL', 'an http(s) URL', url(/^https?$/)],
  policyFile: ['POLICY_FILE', 'a text file', z.string().optional()],
  englishPolicyFile: ['POLICY_FILE_EN', 'a text file', z.string().optional()],
  appId: ['APP_ID', "the phone app's id, such as org.example.beongae", shaped(/^\w+(\.[\w-]+)+$/)],
  appleTeamId: ['APPLE_TEAM_ID', '10 capitals and digits', shaped(/^[A-Z\d]{10}$/)],
  androidFingerprints: [
    'ANDROID_CERT_SHA256',
    'SHA-256 fingerprints such as 14:6D:…, with commas',
    z
      .string()
      .transform((list) => list.toUpperCase().split(/\s*,\s*/))
      .pipe(z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/)))
      .optional(),
  ],
  mapTileUrl: [
    'MAP_TILE_URL',
    'an http(s) URL template',
    z
      .string()
      .regex(/^https?:\/\//)
      .optional(),
  ],
  mapAttribution: ['MAP_ATTRIBUTION', 'text', z.string().optional()],
  trustProxy: [
    'TRUST_PROXY',
    "your proxies' addresses or ranges, with commas (such as 10.0.0.0/8), or none",
    proxies.prefault('loopback'),
  ],
  metricsPort: ['METRICS_PORT', 'a port number', port.optional()],
  metricsHost: ['METRICS_HOST', 'an address', z.string().default('127.0.0.1')],
  logLevel: [
    'LOG_LEVEL',
    'debug, info, warn, error or silent',
    z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ],
};

export function readSettings(env = process.env) {
  const settings = {};
  const faults = [];
  for (const [name, [variable, expected, schema]] of Object.entries(SETTINGS)) {
    const { success, data } = schema.safeParse(env[variable]?.trim() || undefined);
    if (success) settings[name] = data;
    else faults.push(`${variable} must be ${expected}.`);
  }
  if ((settings.appleTeamId || settings.androidFingerprints) && !env.APP_ID) {
    faults.push('APPLE_TEAM_ID and ANDROID_CERT_SHA256 need APP_ID too.');
  }
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
  return settings;
}
