import type { Services } from '../services/services';
import type { RunStore } from './run/runStore';

export interface StoreDependencies {
  services: Services;
  runStore: RunStore;
}
