import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { orderBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Card, Section } from '../controls';

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

const POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 5;

async function fetchMessages(): Promise<InboxMessage[]> {
  const { data } = await axios.get<InboxMessage[]>('/inbox/messages');
  return orderBy(data, 'receivedAt', 'desc').slice(0, MAX_MESSAGE_COUNT);
}

function MessageList(): ReactElement {
  const [queryClient] = useState(() => new QueryClient());
  const { data: messages, error } = useQuery(
    {
      queryKey: ['inbox'],
      queryFn: fetchMessages,
      refetchInterval: POLL_INTERVAL_MS,
      retry: false,
    },
    queryClient,
  );
  if (error) return <p role="alert">Cannot reach the dev inbox: {error.message}</p>;
  if (!messages) return <p>Loading…</p>;
  if (messages.length === 0) return <p>No mail yet. Sign-in codes arrive here.</p>;
  return (
    <>
      {messages.map(({ to, subject, text, receivedAt }) => (
        <Card
          key={`${receivedAt} ${to}`}
          title={subject}
          detail={`${to} · ${new Date(receivedAt).toLocaleTimeString()}`}
        >
          <pre tabIndex={0}>{text.trim()}</pre>
        </Card>
      ))}
    </>
  );
}

/** Polls only while it is open: with sync off, the page must make no request. */
export function InboxSection(): ReactElement {
  return (
    <Section title="Dev inbox">
      <MessageList />
    </Section>
  );
}
