import type { WifiCredentials, WifiJoinResult, WifiService } from '../../src/services/wifi';

export class FakeWifi implements WifiService {
  joinResult: WifiJoinResult = 'joined';
  readonly joinAttempts: WifiCredentials[] = [];
  bindingCount = 0;

  async joinNetwork(credentials: WifiCredentials): Promise<WifiJoinResult> {
    this.joinAttempts.push(credentials);
    return this.joinResult;
  }

  async bindToWifi(): Promise<() => void> {
    this.bindingCount += 1;
    return () => {
      this.bindingCount -= 1;
    };
  }
}
