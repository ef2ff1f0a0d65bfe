import { serialSchema } from '@badlo/domain/schemas/roadside';
import { searchVehicles } from '@badlo/domain/search';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { isRefusal } from '../api/requestError';
import { useLazyGetBatteryQuery } from '../services/batteries';
import {
  selectCachedVehicles,
  useLazySearchVehiclesQuery,
} from '../services/vehicles';
import { selectIsOnline } from '../store/slices/connectivity';

const IDLE_STATE = { isSearching: false, result: null, error: null };

/**
 * Returns `search(query)`, which resolves to `{ matches, battery, isFromCache }`.
 * `battery` is set when the query is the serial of a battery in no vehicle.
 */
function useSearchRequest() {
  const isOnline = useSelector(selectIsOnline);
  const cachedVehicles = useSelector(selectCachedVehicles);
  const [fetchMatches] = useLazySearchVehiclesQuery();
  const [fetchBattery] = useLazyGetBatteryQuery();

  async function findBattery(query) {
    if (!serialSchema.isValidSync({ serial: query })) return null;
    const { data, error } = await fetchBattery(
      serialSchema.cast({ serial: query }).serial,
    );
    if (error && !isRefusal(error)) throw error;
    return error ? null : data;
  }

  return async function search(query) {
    const searchCache = () => ({
      matches: searchVehicles(cachedVehicles, query),
      isFromCache: true,
    });
    if (!isOnline) return searchCache();

    const { data, error } = await fetchMatches(query);
    if (error && isRefusal(error)) throw error;
    if (error) return searchCache();
    return {
      matches: data.items,
      battery: data.items.length === 0 ? await findBattery(query) : null,
    };
  };
}

/** From the cache only a registration is certain: batteries move, and riders share phone digits. */
function isCertainMatch({ matches, isFromCache }) {
  return (
    matches.length === 1 &&
    (!isFromCache || matches[0].matchedBy === 'registration')
  );
}

/** The state of a search bar. A single match goes straight to `onVehicle` or `onBattery`. */
export function useVehicleSearch({ onVehicle, onBattery }) {
  const search = useSearchRequest();
  const [text, setText] = useState('');
  const [state, setState] = useState(IDLE_STATE);
  // Counts changes of the text, so that the answer to an earlier one is ignored.
  const revisionRef = useRef(0);

  function changeText(newText) {
    revisionRef.current += 1;
    setText(newText);
    setState(IDLE_STATE);
  }

  function showResult(result) {
    if (isCertainMatch(result)) {
      changeText('');
      onVehicle(result.matches[0]);
    } else if (result.battery) {
      changeText('');
      onBattery(result.battery);
    } else {
      setState({ ...IDLE_STATE, result });
    }
  }

  async function submitQuery(query) {
    if (!query.trim()) return;
    Keyboard.dismiss();
    changeText(query);
    setState({ ...IDLE_STATE, isSearching: true });
    const revision = revisionRef.current;
    try {
      const result = await search(query);
      if (revision === revisionRef.current) showResult(result);
    } catch (error) {
      if (revision === revisionRef.current) setState({ ...IDLE_STATE, error });
    }
  }

  return {
    ...state,
    text,
    changeText,
    submitQuery,
    isIdle: state === IDLE_STATE,
    selectVehicle: onVehicle,
  };
}
