import Activity from 'lucide-react-native/icons/activity';
import Blocks from 'lucide-react-native/icons/blocks';
import Brain from 'lucide-react-native/icons/brain';
import Cigarette from 'lucide-react-native/icons/cigarette';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import Quote from 'lucide-react-native/icons/quote';
import Scale from 'lucide-react-native/icons/scale';
import type { InsertSource, TemplateKind } from '../domain/template/template';
import type { IconSource } from '../ui/Icon';

export const INSERT_SOURCE_ICONS: Record<InsertSource, IconSource> = {
  news2: Activity,
  gcs: Eye,
  lams: Brain,
  ecgAxis: Compass,
  bmi: Scale,
  packYears: Cigarette,
  medication: Pill,
};

export const TEMPLATE_KIND_ICONS: Record<TemplateKind, IconSource> = {
  protocol: FileText,
  block: Blocks,
  snippet: Quote,
};
