import type { ConfigPlugin } from 'expo/config-plugins';
import { withApplicationAttributes, withXmlResource } from './androidResources';

const RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const RULES_XML = `
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>`;

/** From Android 12, `allowBackup` no longer stops the transfer to a new phone, so extraction rules do. */
export const withoutAndroidBackup: ConfigPlugin = (config) => {
  config = { ...config, android: { ...config.android, allowBackup: false } };
  config = withXmlResource(config, { sourceSet: 'main', name: RESOURCE_NAME, xml: RULES_XML });
  return withApplicationAttributes(config, { 'android:dataExtractionRules': `@xml/${RESOURCE_NAME}` });
};
