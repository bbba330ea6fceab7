import {DATABASE_URL} from './database';
import {defineStack} from './stack';

export const developmentStack = defineStack(
  Number(process.env.DEV_BASE_PORT ?? 8080),
  DATABASE_URL,
);
