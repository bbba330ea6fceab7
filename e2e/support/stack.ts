import {getSiblingDatabaseUrl} from '../../dev/database';
import {defineStack} from '../../dev/stack';

export const stack = defineStack(
  Number(process.env.E2E_BASE_PORT ?? 8090),
  getSiblingDatabaseUrl('kaha_e2e'),
);
