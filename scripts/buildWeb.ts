import { buildWeb } from './tools';

buildWeb();
