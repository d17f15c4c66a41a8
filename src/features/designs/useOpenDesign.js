import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openDesign } from './libraryActions.js';

/** Opens the design at an address. Returns its `status` and its `currentAddress`, which a conflict can change. */
export function useOpenDesign(address) {
  const dispatch = useDispatch();
  const status = useSelector((state) => state.openDesign.status);
  const addresses = useSelector((state) => state.openDesign.addresses);
  useEffect(() => void dispatch(openDesign(address)), [dispatch, address]);
  return addresses.includes(address)
    ? { status, currentAddress: addresses.at(-1) }
    : { status: 'opening', currentAddress: address };
}
