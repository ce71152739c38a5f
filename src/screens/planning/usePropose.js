import { isOpen } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { fetchProposal } from '../../services/api/day-plans';
import { usePlanning } from '../../stores/planning.store';
import { useRecords } from '../../stores/records.store';
import { countUnsent } from '../../utils/outbox-entries';
import { proposeDays } from '../../utils/planning/proposals';

const UNSENT = 'Planning needs the server, and your latest changes have not reached it. Try again when they have.';

/** The server plans from what it holds, so this device's changes go first. */
const untilSent = () =>
  new Promise((resolve, reject) => {
    const check = ({ waiting, stalled, reachable, problem }) => {
      const isSent = !countUnsent(waiting);
      if (!isSent && reachable && !stalled && !problem) return;
      stop();
      if (isSent) resolve();
      else reject(new Error(UNSENT));
    };
    const stop = useRecords.subscribe(check);
    check(useRecords.getState());
  });

/**
 * `propose({days, userIds, tasks})` puts a proposal on the board, and gives `onProposed` the first day that it changes.
 * Leaving stops the server's work on it.
 */
export const usePropose = (onProposed) => {
  const caller = useRef(null);
  const [dayInHand, setDayInHand] = useState(null);
  useEffect(() => () => caller.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (request) => {
      caller.current?.abort();
      caller.current = new AbortController();
      const { signal } = caller.current;
      await untilSent();
      const open = useRecords.getState().records.all('tasks').filter(isOpen);
      return proposeDays({ ...request, seenTasks: new Map(open.map((task) => [task.id, task])) }, (body) => {
        setDayInHand(body.day);
        return fetchProposal(body, signal);
      });
    },
  });
  const onSuccess = (proposal, { days }) => {
    usePlanning.setState({ proposal, accepted: null, skipped: [] });
    const changedDays = new Set([...proposal.moves.values()].map(({ place }) => place.plannedOn));
    onProposed(days.find((day) => changedDays.has(day)) ?? days[0]);
  };
  return { propose: (request) => mutate(request, { onSuccess }), isPending, error, dayInHand };
};
