import { startDevServers } from './startDevServers';

void startDevServers('browser');
