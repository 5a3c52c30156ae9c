import { startDevServers } from './startDevServers';

void startDevServers('phone');
