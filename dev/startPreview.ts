import { startDevServers } from './startDevServers';

void startDevServers(['dev', '--web']);
