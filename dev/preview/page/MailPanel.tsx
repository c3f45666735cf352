import { useQuery } from '@tanstack/react-query';
import { fetchJson } from '../fetchJson';
import { FAKES_PATH } from '../proxyPaths';
import { Panel } from './Panel';

const POLL_INTERVAL_MS = 2000;
const MAX_EMAIL_COUNT = 5;

interface Email {
  to: string;
  subject: string;
  text: string;
}

export function MailPanel() {
  const { data: emails = [], error } = useQuery({
    queryKey: ['emails'],
    queryFn: () => fetchJson<Email[]>(`${FAKES_PATH}/emails`),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <Panel title="Received mail" error={error}>
      {emails.length === 0 && (
        <p>Sign in with any address. Its code and receipts arrive here.</p>
      )}
      {emails.slice(0, MAX_EMAIL_COUNT).map((email, index) => (
        <details
          className="item"
          key={emails.length - index}
          open={index === 0}
        >
          <summary>
            <strong>{email.subject}</strong>
          </summary>
          <p>To {email.to}</p>
          {email.text}
        </details>
      ))}
    </Panel>
  );
}
