import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {AppText} from '../core/AppText';

export function InlineError({message, ...props}) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="small" tone="danger" {...props}>
      {message}
    </AppText>
  ) : null;
}
