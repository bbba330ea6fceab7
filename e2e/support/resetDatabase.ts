import {recreateDatabase} from '../../dev/database';
import {exitWithError} from '../../dev/exitWithError';
import {stack} from './stack';

recreateDatabase(stack.databaseUrl).catch(exitWithError);
