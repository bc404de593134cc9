import { format } from 'date-fns/format';
import { translate } from '../../i18n';
import type { ExportRequest } from '../../types/export';

/** At 4 bytes a character, the name stays under the file systems' 255 bytes. */
const MAX_TITLE_CHARACTER_COUNT = 48;
/** Anything else is reserved in a file system or a file URI, or invisible. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}.()-]+/gu;

/** `Anchor_3_2027-01-10_14-02-51_SIM.csv` */
export function createFileName(request: ExportRequest): string {
  const safeTitle = Array.from(request.title.replace(UNSAFE_CHARACTERS, '_'))
    .slice(0, MAX_TITLE_CHARACTER_COUNT)
    .join('')
    .replace(/^[._-]+|[._]+$/g, '');
  const parts = [
    safeTitle || translate('logs.defaultFileTitle'),
    format(request.timeMs, 'yyyy-MM-dd_HH-mm-ss'),
    ...(request.isSimulated ? ['SIM'] : []),
  ];
  return `${parts.join('_')}.${request.format}`;
}
