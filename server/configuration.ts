import pickBy from 'lodash/pickBy';
import { number, object, string, ValidationError } from 'yup';

export interface Configuration {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  host: string;
  port: number;
}

const MIN_AUTH_SECRET_LENGTH = 32;
const MISSING_MESSAGE = '${path} is not set';
const PORT_MESSAGE = 'PORT must be an integer between 0 and 65535';

const environmentSchema = object({
  DATABASE_URL: string()
    .required(MISSING_MESSAGE)
    .matches(/^postgres(ql)?:\/\//, '${path} must be a postgres:// URL'),
  SMTP_URL: string()
    .required(MISSING_MESSAGE)
    .matches(/^smtps?:\/\//, '${path} must be an smtp:// or smtps:// URL'),
  MAIL_FROM: string().required(MISSING_MESSAGE),
  AUTH_SECRET: string().required(MISSING_MESSAGE).min(MIN_AUTH_SECRET_LENGTH),
  PORT: number()
    .required(MISSING_MESSAGE)
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE),
  HOST: string().default('0.0.0.0'),
  TRUSTED_PROXIES: string(),
});

/** Throws one error that names every missing, empty or invalid variable, without its value. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  try {
    const variables = environmentSchema.validateSync(pickBy(environment), { abortEarly: false });
    return {
      databaseUrl: variables.DATABASE_URL,
      smtpUrl: variables.SMTP_URL,
      mailFrom: variables.MAIL_FROM,
      authSecret: variables.AUTH_SECRET,
      trustedProxies: variables.TRUSTED_PROXIES,
      host: variables.HOST,
      port: variables.PORT,
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(`invalid configuration: ${error.errors.join('; ')}`);
  }
}
