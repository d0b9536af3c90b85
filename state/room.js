import { create } from 'zustand';

// A keyboard leaves less than this on a phone held sideways, and on the smallest one upright.
const CRAMPED_BELOW = 320;

const useRoom = create(() => ({ isLow: false, fieldsInUse: 0 }));

export const noteHeight = (height) => useRoom.setState({ isLow: height < CRAMPED_BELOW });

const countFields = (step) => useRoom.setState(({ fieldsInUse }) => ({ fieldsInUse: fieldsInUse + step }));

/** Says that a field has the focus, until the function returned is called. */
export function noteFieldInUse() {
    countFields(1);
    return () => countFields(-1);
}

/** Whether the keyboard leaves so little room that the bars must give theirs to the field. */
export const useIsCramped = () => useRoom(({ isLow, fieldsInUse }) => isLow && fieldsInUse > 0);
