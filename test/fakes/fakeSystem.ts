import type { SystemService } from '../../src/services/device';

export class FakeSystem implements SystemService {
  languageCodes = ['en'];
  clipboardText = '';
  openedSettingsCount = 0;
  readonly sharedTexts: string[] = [];

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  async openAppSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async readClipboardText(): Promise<string> {
    return this.clipboardText;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
