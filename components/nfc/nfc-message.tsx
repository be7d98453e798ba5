import type { ReactElement } from 'react';
import { StatusMessage, type StatusMessageProps } from '@/components/ui/status-message';
import { useAnnouncement } from '@/components/ui/use-announcement';

/** A status inside an NFC sheet. It appears without a tap, so it is announced. */
export function NfcMessage(props: StatusMessageProps): ReactElement {
  useAnnouncement(`${props.title}. ${props.message ?? ''}`);
  return <StatusMessage expression="worried" {...props} />;
}
