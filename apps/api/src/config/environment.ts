import express from 'express';
import Joi from 'joi';
import { getCountries, type CountryCode } from 'libphonenumber-js';
import { resolve } from 'node:path';
import { StartupError } from '../common/startup-error';
import { Settings } from './settings';

const text = Joi.string().trim().empty('');
const address = (...schemes: string[]) =>
  text.pattern(new RegExp(`^(${schemes.join('|')})://`)).messages({
    'string.pattern.base': `{#label} must start with ${schemes.join(':// or ')}://`,
  });

interface ServerVariables {
  PORT?: number;
  WEB_DIR?: string;
  LOG_LEVEL?: string;
  PHONE_COUNTRY?: CountryCode;
}

const serverVariables = {
  PORT: Joi.number().port().empty(''),
  WEB_DIR: text,
  LOG_LEVEL: text.lowercase().valid('error', 'warn', 'info', 'http'),
  PHONE_COUNTRY: text
    .uppercase()
    .valid(...getCountries())
    .messages({ 'any.only': '{#label} must be a country code such as US' }),
};

/** Joi's messages here name the variable and never quote its value, which may hold a password. */
function read<Variables>(
  schema: Joi.ObjectSchema<Variables>,
  env: NodeJS.ProcessEnv,
): Variables {
  const result = schema.validate(
    { ...env },
    {
      abortEarly: false,
      stripUnknown: true,
      errors: { wrap: { label: false } },
    },
  );
  if (result.error)
    throw new StartupError(
      result.error.details.map((detail) => detail.message).join('\n'),
    );
  return result.value;
}

const serverSettings = (variables: ServerVariables): Partial<Settings> => ({
  port: variables.PORT,
  webDir: variables.WEB_DIR && resolve(variables.WEB_DIR),
  logLevel: variables.LOG_LEVEL,
  phoneCountry: variables.PHONE_COUNTRY,
});

export function demoEnvironment(env: NodeJS.ProcessEnv) {
  const variables = read(
    Joi.object<ServerVariables & { DATA_DIR: string }>({
      ...serverVariables,
      DATA_DIR: text.default('.data'),
    }),
    env,
  );
  return {
    dataDir: resolve(variables.DATA_DIR),
    settings: serverSettings(variables),
  };
}

interface DatabaseVariables {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE?: number;
}

const databaseVariables = {
  DATABASE_URL: address('postgres', 'postgresql').required().messages({
    'any.required':
      'Set DATABASE_URL to the address of your PostgreSQL database.',
  }),
  DATABASE_POOL_SIZE: Joi.number().integer().min(2).empty(''),
};

function readProxies(setting: string) {
  if (/^\d+$/.test(setting)) return Number(setting);
  const addresses = setting.split(/[\s,]+/).filter(Boolean);
  // Throws on one that Express cannot read.
  express().set('trust proxy', addresses);
  return addresses;
}

interface ProductionVariables extends ServerVariables, DatabaseVariables {
  HOST?: string;
  REDIS_URL?: string;
  SMTP_URL?: string;
  MAIL_FROM: string;
  SMS_URL?: string;
  SMS_TOKEN?: string;
  TRUSTED_PROXIES?: number | string[];
}

const productionSchema = Joi.object<ProductionVariables>({
  ...serverVariables,
  ...databaseVariables,
  HOST: text,
  REDIS_URL: address('redis', 'rediss'),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: text
    .when('SMTP_URL', { is: Joi.exist(), then: Joi.required() })
    .messages({
      'any.required':
        'Set MAIL_FROM to the address that sign-in emails come from.',
    }),
  SMS_URL: address('http', 'https'),
  SMS_TOKEN: text,
  TRUSTED_PROXIES: text.custom(readProxies).messages({
    'any.custom':
      '{#label} must be a number of proxies, or their addresses and ranges, such as 10.0.0.0/8',
  }),
});

const sendsCodes = productionSchema.or('SMTP_URL', 'SMS_URL').messages({
  'object.missing':
    'Set SMTP_URL or SMS_URL, so that sign-in codes can be sent.',
});

/** Only a server that takes sign-ins needs a way to send codes. */
export function productionEnvironment(
  env: NodeJS.ProcessEnv,
  { serving }: { serving: boolean },
) {
  const variables = read(serving ? sendsCodes : productionSchema, env);
  const { SMTP_URL, SMS_URL } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    poolSize: variables.DATABASE_POOL_SIZE,
    settings: new Settings({
      ...serverSettings(variables),
      host: variables.HOST,
      redisUrl: variables.REDIS_URL,
      runsJobs: serving,
      email: SMTP_URL
        ? { smtpUrl: SMTP_URL, from: variables.MAIL_FROM }
        : undefined,
      texts: SMS_URL ? { url: SMS_URL, token: variables.SMS_TOKEN } : undefined,
      trustedProxies: variables.TRUSTED_PROXIES,
    }),
  };
}
