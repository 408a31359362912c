import {formatDuration, formatNumber} from '#contract';
import {formatForRecord} from './dates';
import {formatBytes, kindOf} from './wording';

const formatPause = ({startSec, endSec}) =>
  `${formatDuration(startSec)} to ${formatDuration(endSec)}`;

/** What stands on record about a call, as `[label, value]` pairs. */
export function factsOf(detail) {
  const numbers = [detail.remoteE164, detail.ownE164].map(formatNumber);
  const [from, to] =
    detail.direction === 'inbound' ? numbers : numbers.reverse();
  return Object.entries({
    Type: kindOf(detail).label,
    From: from,
    To: to,
    'Recorder line': detail.lineE164 && formatNumber(detail.lineE164),
    Started: formatForRecord(detail.startedAt),
    Ended: formatForRecord(detail.endedAt),
    Length: formatDuration(detail.durationSec),
    'Recording announcement': detail.announced
      ? 'Played to both parties'
      : 'Not played',
    Pauses: detail.pauses.map(formatPause).join(', ') || 'None',
    File: detail.sizeBytes > 0 && `MP3, ${formatBytes(detail.sizeBytes)}`,
    'SHA-256': detail.sha256,
  }).filter(([, value]) => value);
}
