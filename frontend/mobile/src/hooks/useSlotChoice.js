import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

/** Returns the chosen one of `slots`, and its setter. The route's slot, or an only slot, starts chosen. */
export function useSlotChoice(slots) {
  const { params } = useRoute();
  const [chosenSlot, chooseSlot] = useState(
    params.slot ?? (slots.length === 1 ? slots[0].slot : null),
  );
  return [slots.find(({ slot }) => slot === chosenSlot), chooseSlot];
}
