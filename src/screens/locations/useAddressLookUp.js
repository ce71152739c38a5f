import { useMutation } from '@tanstack/react-query';
import { lookUpAddress } from '../../services/api/geocoding';

/**
 * Looks up the `address`. The best match goes to `onFound` at once, and all are given as `matches`. `findUnasked` never
 * moves a pin which has been placed.
 */
export const useAddressLookUp = ({ address, isPlaced, onFound }) => {
  const { mutate, variables, data, error, isPending } = useMutation({
    mutationFn: ({ q }) => lookUpAddress(q),
    onSuccess: ([best], { q, asked }) => q === address && (asked || !isPlaced) && onFound(best),
  });
  const isCurrent = variables?.q === address;
  return {
    address,
    isPending,
    matches: (isCurrent && data) || [],
    error: isCurrent ? error : null,
    find: () => address && mutate({ q: address, asked: true }),
    findUnasked: () => address && !isPlaced && !isCurrent && mutate({ q: address }),
  };
};
