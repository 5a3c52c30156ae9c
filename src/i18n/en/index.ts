import { bridge } from './bridge';
import { capture } from './capture';
import { common } from './common';
import { draft } from './draft';
import { editor } from './editor';
import { library } from './library';
import { recovery } from './recovery';
import { scanner } from './scanner';
import { send } from './send';
import { settings } from './settings';
import { sharing } from './sharing';
import { templates } from './templates';
import { terms } from './terms';
import { tools } from './tools';

export const englishResources = {
  bridge,
  capture,
  common,
  draft,
  editor,
  library,
  recovery,
  scanner,
  send,
  settings,
  sharing,
  templates,
  terms,
  tools,
};
