import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Exchange } from './exchanges';

interface Subject {
  athleteId: string | undefined;
  name: string | undefined;
  leave: () => void;
}

/** The athlete whom a coach is asking about: the one that the chat was opened for, then the one of the latest reply. */
export function useSubject(exchanges: readonly Exchange[]): Subject {
  const params = useLocalSearchParams<{ athleteId?: string }>();
  const latest = exchanges.findLast(({ answer }) => answer)?.answer;
  const [chosen, setChosen] = useState({ athleteId: params.athleteId, afterId: latest?.id });
  const athleteId = chosen.afterId === latest?.id ? chosen.athleteId : latest?.athleteId;
  return {
    athleteId,
    name: exchanges.findLast(({ answer }) => answer?.athleteId === athleteId)?.answer?.athlete?.displayName,
    leave: () => setChosen({ athleteId: undefined, afterId: latest?.id }),
  };
}
